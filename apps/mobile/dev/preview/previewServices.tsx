import { applyOpacity, useTheme } from '@dorobar/shared/theme';
import axios from 'axios';
import type { AppServices } from '../../src/services';
import type { KeyValueStorage } from '../../src/services/storage';
import type { FakeDevice } from '../fakes/device';
import { createFakeServices } from '../fakes/services';
import { createPreviewMapView } from './map/PreviewMapView';
import { createPreviewMessaging } from './previewMessaging';
import { createPreviewPhotoService } from './previewPhotos';

const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

/** The fake services, with the real server and what a browser can do for real. */
export async function createPreviewServices(device: FakeDevice): Promise<AppServices> {
  const server = { baseUrl: import.meta.env.API_URL, adapter: axios.getAdapter('xhr') };
  const fakeServices = createFakeServices(device, browserStorage, server);
  return {
    ...fakeServices,
    ...createPreviewMessaging(device, fakeServices),
    photos: await createPreviewPhotoService(device),
    BlurView: PreviewBlurView,
    MapView: device.getState().hasMapToken ? createPreviewMapView(device) : null,
  };
}

function PreviewBlurView() {
  const background = applyOpacity(useTheme().colors.elevated, 0.9);
  return (
    <div style={{ position: 'absolute', inset: 0, background, backdropFilter: 'blur(20px)' }} />
  );
}
