import { createContext, useContext, type ComponentType } from 'react';
import type {
  BlurViewProps,
  ConnectivityService,
  HapticsService,
  LinkingService,
  LocaleService,
  ServerConnection,
  SharingService,
  SplashService,
} from './device';
import type { LocationService } from './location';
import type { MapViewProps } from './map';
import type { PhotoService } from './photos';
import type { PushService } from './push';
import type { SocketService } from './socket';
import type { KeyValueStorage, TokenStorage } from './storage';

/** Everything that the app needs from the device. Each entry point passes its own set. */
export interface AppServices {
  platform: 'android' | 'ios';
  server: ServerConnection;
  connectivity: ConnectivityService;
  haptics: HapticsService;
  keyValueStorage: KeyValueStorage;
  linking: LinkingService;
  locale: LocaleService;
  location: LocationService;
  photos: PhotoService;
  push: PushService;
  sharing: SharingService;
  socket: SocketService;
  splash: SplashService;
  tokenStorage: TokenStorage;
  BlurView: ComponentType<BlurViewProps>;
  /** null when the build has no Mapbox access token. */
  MapView: ComponentType<MapViewProps> | null;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
