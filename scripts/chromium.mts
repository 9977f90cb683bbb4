import which from 'which';

/** Playwright's launch options for CHROMIUM_PATH, or else for the Chromium on PATH. */
export function getChromiumOptions() {
  const executablePath = [
    process.env.CHROMIUM_PATH,
    'chromium',
    'chromium-browser',
    'google-chrome',
  ]
    .map(command => command && which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium not found: put chromium on PATH or set CHROMIUM_PATH');
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic', '--disable-sync'] };
}
