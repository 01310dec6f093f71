const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
// An export inlines this variable, and Metro's cache key does not include it.
config.cacheVersion = `port-offset-${process.env.EXPO_PUBLIC_PORT_OFFSET}`;

module.exports = config;
