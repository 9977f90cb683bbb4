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
  // Metro's own cache key covers neither Babel's configuration nor the settings that it inlines.
  cacheVersion: JSON.stringify([
    fs.readFileSync(path.join(__dirname, 'babel.config.js'), 'utf8'),
    ...settingNames.map(name => process.env[name]),
  ]),
});
