const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { settingNames } = require('./buildSettings');

// Android Studio and Xcode do not inherit the shell's variables. A variable that is set wins.
const environmentFile = path.join(__dirname, '.env');
if (fs.existsSync(environmentFile)) {
  process.loadEnvFile(environmentFile);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../..')],
  // Babel inlines the settings, so they belong in the transform cache's key.
  cacheVersion: JSON.stringify(settingNames.map(name => process.env[name])),
});
