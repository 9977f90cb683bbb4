import type { Session } from '@dorobar/shared/api';
import type { BrowserContextOptions, Page } from '@playwright/test';
import type { DeviceEvent, DeviceSettings } from '../../apps/mobile/dev/fakes/device';
import type {} from '../../apps/mobile/dev/preview/previewDevice';

const EXPECTED_MESSAGES = [
  // Chromium logs every failed request.
  'Failed to load resource',
  'WebSocket connection to',
  // React Navigation and the bottom sheet pass this prop to react-native-web.
  'props.pointerEvents is deprecated',
  // The screenshots turn this setting on.
  'Reduced motion setting is enabled',
];

/** The browser storage of a preview with these device settings, signed in when session is given. */
export function buildStorageState(
  origin: string,
  device: Partial<DeviceSettings>,
  session?: Session,
): BrowserContextOptions['storageState'] {
  const localStorage = [{ name: 'preview:device', value: JSON.stringify(device) }];
  if (session) {
    localStorage.push(
      { name: 'keychain:token', value: session.token },
      {
        name: 'state:session',
        value: JSON.stringify({ version: 1, state: { user: session.user } }),
      },
    );
  }
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** Appends the page's uncaught errors and console warnings to messages. */
export function collectConsoleErrors(page: Page, messages: string[]) {
  page.on('pageerror', error => messages.push(error.stack ?? error.message));
  page.on('console', message => {
    const isExpected = EXPECTED_MESSAGES.some(text => message.text().includes(text));
    if (['error', 'warning'].includes(message.type()) && !isExpected) {
      messages.push(message.text());
    }
  });
}

export function updateDevice(page: Page, settings: Partial<DeviceSettings>) {
  return page.evaluate(changes => window.previewDevice.update(changes), settings);
}

export function listDeviceEvents(page: Page, kind: DeviceEvent['kind']) {
  return page.evaluate(eventKind => window.previewDevice.listEvents(eventKind), kind);
}
