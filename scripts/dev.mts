// Starts the Go dev server, Metro, the preview and the console. Ctrl-C stops them all.
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import concurrently from 'concurrently';
import { ports } from './ports.mts';

const READINESS_POLL_MS = 500;

const serverBinary = path.resolve(
  'server/.dev/bin',
  process.platform === 'win32' ? 'dev.exe' : 'dev',
);
const dataDirectory = process.env.DEV_DATA_DIR && path.resolve(process.env.DEV_DATA_DIR);
// This computer's network address, for an iPhone. See docs/phone-builds.md.
const lanHost = process.env.DEV_LAN_HOST;

function buildServer() {
  console.log('Compiling the server. The first build takes a few minutes.');
  const { status, error } = spawnSync(
    'go',
    ['-C', 'server', 'build', '-o', serverBinary, './dev'],
    {
      stdio: 'inherit',
      env: { CGO_ENABLED: '0', ...process.env },
    },
  );
  if (status !== 0) {
    console.error(error ? `Cannot run go: ${error.message}` : 'The server did not compile.');
    process.exit(1);
  }
}

async function printAddressesWhenReady() {
  while (!(await fetch(`http://127.0.0.1:${ports.api}/readyz`).catch(() => undefined))?.ok) {
    await delay(READINESS_POLL_MS, undefined, { ref: false });
  }
  console.log(`
Dorobar is running:
  App preview    http://localhost:${ports.preview}
  Console        http://localhost:${ports.console}/console/
  API reference  http://localhost:${ports.api}/docs
  Metro          http://localhost:${ports.metro} (for npm run android and npm run ios)
`);
}

buildServer();
void printAddressesWhenReady();
concurrently(
  [
    {
      name: 'server',
      command: `"${serverBinary}"`,
      cwd: 'server',
      env: { DEV_DATA_DIR: dataDirectory },
    },
    {
      name: 'metro',
      command: `npm start --silent -- --port ${ports.metro}${lanHost ? ' --host 0.0.0.0' : ''}`,
      cwd: 'apps/mobile',
    },
    { name: 'preview', command: 'npm run --silent preview -- --logLevel warn', cwd: 'apps/mobile' },
    { name: 'console', command: 'npm run --silent dev -- --logLevel warn', cwd: 'apps/console' },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
).result.catch(() => {
  process.exitCode = 1;
});
