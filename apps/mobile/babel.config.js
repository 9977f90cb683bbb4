const { settingNames, validateSettings } = require('./buildSettings');

module.exports = api => {
  // Validated here because Metro's configuration is not told whether it builds a release.
  validateSettings(process.env, { isRelease: api.env('production') });

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: settingNames }],
      // Zod uses `export * as`.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
  };
};
