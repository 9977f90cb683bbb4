import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { AppServices } from '..';
import { AndroidBlurView, IosBlurView } from './blur';
import { createConnectivityService } from './connectivity';
import { haptics } from './haptics';
import { linking } from './linking';
import { locale } from './locale';
import { createLocationService } from './location';
import { createNativeMapView } from './map/createNativeMapView';
import { createNativeMessaging } from './messaging';
import { createPhotoService } from './photos';
import { sharing } from './sharing';
import { splash } from './splash';
import { tokenStorage } from './tokenStorage';

interface BuildSettings {
  apiUrl: string;
  mapboxAccessToken: string | undefined;
}

export function createNativeServices({ apiUrl, mapboxAccessToken }: BuildSettings): AppServices {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const baseUrl = apiUrl.replace(/\/$/, '');
  const keyValueStorage = createAsyncStorage('dorobar');
  return {
    platform,
    server: { baseUrl },
    connectivity: createConnectivityService(baseUrl),
    haptics,
    keyValueStorage,
    linking,
    locale,
    location: createLocationService(platform),
    photos: createPhotoService(platform),
    sharing,
    splash,
    tokenStorage,
    ...createNativeMessaging(baseUrl, keyValueStorage),
    BlurView: platform === 'ios' ? IosBlurView : AndroidBlurView,
    MapView: createNativeMapView(mapboxAccessToken),
  };
}
