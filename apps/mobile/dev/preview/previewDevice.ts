import { createFakeDevice, type FakeDevice } from '../fakes/device';

declare global {
  interface Window {
    /** Lets Playwright change the device and read its events. */
    previewDevice: FakeDevice;
  }
}

const SETTINGS_KEY = 'preview:device';

/** Creates the fake device, whose settings survive a reload. */
export function createPreviewDevice(): FakeDevice {
  const device = createFakeDevice({
    language: navigator.language.startsWith('fa') ? 'fa' : 'en',
    ...JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}'),
  });
  device.subscribe(() =>
    localStorage.setItem(SETTINGS_KEY, JSON.stringify({ ...device.getState(), events: [] })),
  );
  window.addEventListener('online', () => device.update({ isOnline: true }));
  window.addEventListener('offline', () => device.update({ isOnline: false }));
  window.previewDevice = device;
  return device;
}
