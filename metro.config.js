const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug ids that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// Babel converts the imports, as in a bare React Native app and under Jest. The Hermes bundle is 220 kB
// smaller than with Expo's own conversion.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
