import { defineConfig } from '@playwright/test';
import { apiUrl, consoleUrl, previewUrl, testPortOffset } from './e2e/support/addresses';
import { getChromiumOptions } from './scripts/chromium.mts';

/** Covers a cold build of the Go server on a small machine. */
const STARTUP_TIMEOUT_MS = 15 * 60_000;

const serverOptions = {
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

export default defineConfig({
  testDir: 'e2e',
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
      reuseExistingServer: !process.env.CI,
      command: `go -C server run ./dev -database dorobar_e2e_${testPortOffset} -reset -demo=false`,
    },
    {
      ...serverOptions,
      url: previewUrl,
      command: serveBuild('apps/mobile/dev/preview/vite.config.mts'),
    },
    { ...serverOptions, url: consoleUrl, command: serveBuild('apps/console/vite.config.mts') },
  ],
});
