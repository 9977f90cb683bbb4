const untranspiledPackages = [
  '(@react-native|react-native)[^/]*',
  '@fortawesome/react-native-fontawesome',
  '@gorhom',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/../shared/src'],
  resolver: 'react-native-reanimated/jest/resolver',
  // Metro resolves this source too. The worklets plugin does not recognize the compiled gestures.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
  },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
  // The first test of a file also compiles the screens that it renders.
  testTimeout: 120_000,
};
