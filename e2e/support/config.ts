import type { PlaywrightTestConfig } from '@playwright/test';
import path from 'node:path';
import { getChromiumOptions } from '../../scripts/chromium.mts';
import { apiUrl, consoleUrl, previewUrl, testPortOffset } from './addresses';

/** Covers a cold build of the Go server on a small machine. */
const STARTUP_TIMEOUT_MS = 15 * 60_000;

export const repositoryRoot = path.join(__dirname, '../..');

const serverOptions = {
  cwd: repositoryRoot,
  timeout: STARTUP_TIMEOUT_MS,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
  // Development builds of React report the warnings that fail a test.
  env: {
    PORT_OFFSET: String(testPortOffset),
    CGO_ENABLED: '0',
    DEV_DATA_DIR: '',
    NODE_ENV: 'development',
  },
} as const;

function serveBuild(configPath: string) {
  const options = `--config ${configPath} --mode development --logLevel error`;
  return `vite build ${options} && vite preview ${options}`;
}

/** Starts the server on a new database, with builds of the preview and the console. */
export function createConfig({ hasDemoData }: { hasDemoData: boolean }): PlaywrightTestConfig {
  return {
    outputDir: path.join(repositoryRoot, 'test-results'),
    fullyParallel: true,
    forbidOnly: true,
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
      baseURL: previewUrl,
      launchOptions: getChromiumOptions(),
      viewport: { width: 390, height: 844 },
      timezoneId: 'Asia/Tehran',
      actionTimeout: 30_000,
      screenshot: 'only-on-failure',
    },
    webServer: [
      {
        ...serverOptions,
        url: `${apiUrl}/readyz`,
        command: `go -C server run ./dev -database dorobar_e2e_${testPortOffset} -reset -demo=${hasDemoData}`,
      },
      {
        ...serverOptions,
        url: previewUrl,
        command: serveBuild('apps/mobile/dev/preview/vite.config.mts'),
      },
      { ...serverOptions, url: consoleUrl, command: serveBuild('apps/console/vite.config.mts') },
    ],
  };
}
