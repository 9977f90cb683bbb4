const { version: runtimeVersion } = require('@babel/runtime/package.json');
const { settingNames, validateSettings } = require('./buildSettings');

module.exports = api => {
  const isRelease = api.env('production');
  // Validated here because Metro's configuration is not told whether it builds a release.
  validateSettings(process.env, { isRelease });

  return {
    presets: [
      // Without the runtime's version, Babel copies its helpers into every module.
      [
        'module:@react-native/babel-preset',
        isRelease ? { enableBabelRuntime: runtimeVersion } : undefined,
      ],
    ],
    plugins: [
      ['transform-inline-environment-variables', { include: settingNames }],
      'react-native-worklets/plugin',
    ],
  };
};
