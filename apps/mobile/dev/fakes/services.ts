import { View } from 'react-native';
import type { AppServices } from '../../src/services';
import type { ServerConnection } from '../../src/services/device';
import type { KeyValueStorage } from '../../src/services/storage';
import type { FakeDevice } from './device';
import { FakeMapView } from './FakeMapView';
import { createFakeLocationService } from './location';
import { createFakeMessaging } from './messaging';
import { failWhileOffline } from './network';
import { createFakePhotoService } from './photos';
import { createFakeTokenStorage } from './storage';

export function createFakeServices(
  device: FakeDevice,
  storage: KeyValueStorage,
  server: Required<ServerConnection>,
) {
  return {
    platform: device.getState().platform,
    server: { ...server, adapter: failWhileOffline(device, server.adapter) },
    keyValueStorage: storage,
    tokenStorage: createFakeTokenStorage(storage),
    location: createFakeLocationService(device),
    photos: createFakePhotoService(device),
    ...createFakeMessaging(device),
    connectivity: {
      subscribe(listener) {
        const reportState = () => listener(device.getState().isOnline);
        reportState();
        return device.subscribe(reportState);
      },
    },
    haptics: { playFeedback: detail => device.recordEvent({ kind: 'haptics', detail }) },
    linking: {
      async openUrl(url) {
        if (device.getState().missingAppSchemes.some(scheme => url.startsWith(`${scheme}:`))) {
          throw new Error(`No app handles url ${url}`);
        }
        device.recordEvent({ kind: 'link', detail: url });
      },
      openAppSettings: async () => device.recordEvent({ kind: 'settings', detail: 'app' }),
    },
    locale: {
      getDeviceLanguage: () => device.getState().language,
      applyDirection: isRightToLeft => device.update({ isRightToLeft }),
    },
    sharing: {
      shareText: async detail => device.recordEvent({ kind: 'share', detail }),
      shareJsonFile: async (fileName, content) =>
        device.recordEvent({ kind: 'share', detail: `${fileName}\n${content}` }),
      copyText: detail => device.recordEvent({ kind: 'clipboard', detail }),
    },
    splash: { hide: () => undefined },
    BlurView: View,
    MapView: device.getState().hasMapToken ? FakeMapView : null,
  } satisfies AppServices;
}
