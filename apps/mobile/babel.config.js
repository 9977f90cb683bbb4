module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
