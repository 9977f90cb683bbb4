import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}'];

const barrelImports = {
  regex: '^(@fortawesome/free-(solid|regular)-svg-icons|date-fns(-jalali|-tz)?)$',
  message: 'Import each icon or function by its own path: Metro bundles the whole barrel.',
};
const devImports = { regex: '(^|/)dev/', message: 'src/ must not depend on dev/.' };
const nativeImports = {
  group: [
    '@bam.tech/*',
    '@dr.pogodin/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@rnmapbox/*',
    'react-native-bootsplash',
    'react-native-geolocation-service',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-permissions',
    'react-native-restart',
    'react-native-share',
    '**/services/native',
  ],
  message: 'Only src/services/native/ imports native-only libraries. Use useServices().',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig(
  globalIgnores([
    '**/*.gen.ts',
    '**/dist',
    '**/build',
    'server',
    'playwright-report',
    'test-results',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // RTK Query declares endpoints without an argument or a result with void.
      '@typescript-eslint/no-invalid-void-type': 'off',
      // Redux Toolkit reducers delete record entries.
      '@typescript-eslint/no-dynamic-delete': 'off',
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks, 'react-native': reactNative },
    rules: {
      'no-console': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-native/no-color-literals': 'error',
      ...restrictImports(barrelImports),
    },
  },
  {
    files: ['apps/*/src/**'],
    ignores: testFiles,
    rules: restrictImports(barrelImports, devImports, nativeImports),
  },
  {
    files: ['apps/mobile/src/services/native/**'],
    ignores: testFiles,
    rules: restrictImports(barrelImports, devImports),
  },
  {
    files: testFiles,
    extends: [jest.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }] },
  },
);
