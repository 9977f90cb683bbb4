import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { defineConfig, mergeConfig, type Connect, type Plugin } from 'vite';
import { ports } from '../../../../scripts/ports.mts';
import { createWebConfig } from '../../../shared/vite.base.mts';

const repositoryRoot = resolve(import.meta.dirname, '../../../..');

/** Metro runs this Babel plugin on the phone. Without it, animations silently do nothing. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /(apps\/mobile\/src|node_modules\/(@gorhom|react-native-(?!web\/))).*\.[jt]sx?$/,
      code: /['"]worklet['"]|useAnimated|useDerivedValue|Gesture\./,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        // The dependency scan passes the app's files with their types.
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
        ],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
};

/** Serves the map's streets from DEV_DATA_DIR, so that they are never copied into a build. */
function serveBasemap({ middlewares }: { middlewares: Connect.Server }) {
  const dataDirectory = process.env.DEV_DATA_DIR;
  middlewares.use('/basemap.geojson', (_request, response, next) => {
    if (!dataDirectory) {
      response.writeHead(204).end();
      return;
    }
    response.setHeader('Content-Type', 'application/geo+json');
    createReadStream(resolve(repositoryRoot, dataDirectory, 'tehran-basemap.geojson'))
      .on('error', next)
      .pipe(response);
  });
}

const basemap: Plugin = {
  name: 'basemap',
  configureServer: serveBasemap,
  configurePreviewServer: serveBasemap,
};

export default defineConfig(({ mode }) =>
  mergeConfig(createWebConfig(mode), {
    root: import.meta.dirname,
    plugins: [react(), worklets, basemap],
    optimizeDeps: { rolldownOptions: { plugins: [worklets] } },
    build: { minify: false, reportCompressedSize: false, chunkSizeWarningLimit: Infinity },
    server: {
      host: '127.0.0.1',
      port: ports.preview,
      strictPort: true,
      proxy: { '/dev/': `http://127.0.0.1:${ports.api}` },
    },
    preview: { port: ports.preview },
    define: { 'import.meta.env.API_URL': JSON.stringify(`http://localhost:${ports.api}`) },
  }),
);
