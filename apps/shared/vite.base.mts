import type { UserConfig } from 'vite';

// Libraries such as react-native-svg ship their browser renderer as .web.js files.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Returns the Vite settings that render React Native components with react-native-web. */
export function createWebConfig(mode: string): UserConfig {
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };
  return {
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      dedupe: ['react', 'react-dom', 'react-native-web'],
      extensions,
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, transform: { define } } },
  };
}
