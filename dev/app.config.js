const { expo: releaseConfig } = require('../app.json');

// Icons and config plugins are left out: they shape the native build, which is made from the repository root.
module.exports = {
  name: releaseConfig.name,
  slug: releaseConfig.slug,
  version: releaseConfig.version,
  scheme: releaseConfig.scheme,
  orientation: releaseConfig.orientation,
  userInterfaceStyle: releaseConfig.userInterfaceStyle,
  platforms: [...releaseConfig.platforms, 'web'],
  ios: releaseConfig.ios,
  android: { package: releaseConfig.android.package },
  web: { bundler: 'metro', output: 'single' },
};
