import react from '@vitejs/plugin-react';
import { defineConfig, mergeConfig } from 'vite';
import { ports } from '../../scripts/ports.mts';
import { createWebConfig } from '../shared/vite.base.mts';

/** The Go server embeds this directory, so only a production build may write to it. */
const EMBEDDED_DIRECTORY = '../../server/internal/webpage/console/dist';

export default defineConfig(({ mode }) => {
  const isProduction = mode === 'production';
  const apiUrl = isProduction ? '/' : `http://localhost:${ports.api}`;
  return mergeConfig(createWebConfig(mode), {
    root: import.meta.dirname,
    base: '/console/',
    plugins: [react()],
    build: {
      outDir: isProduction ? EMBEDDED_DIRECTORY : 'dist',
      emptyOutDir: true,
      minify: isProduction,
      chunkSizeWarningLimit: 1200,
    },
    server: { host: '127.0.0.1', port: ports.console, strictPort: true },
    preview: { port: ports.console },
    define: { 'import.meta.env.API_URL': JSON.stringify(apiUrl) },
  });
});
