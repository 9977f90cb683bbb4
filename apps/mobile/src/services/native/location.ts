import { Linking } from 'react-native';
import Geolocation, { PositionError, type GeoOptions } from 'react-native-geolocation-service';
import type { AppServices } from '..';
import type { LocationService } from '../location';
import { androidPermissionMethods, iosPermissionMethods } from './locationPermission';

const POSITION_TIMEOUT_MS = 15_000;
const RECENT_POSITION_MAX_AGE_MS = 120_000;

const commonOptions: GeoOptions = {
  timeout: POSITION_TIMEOUT_MS,
  // Use GPS alone, with no Google dialog, when Android's network location is switched off.
  showLocationDialog: false,
  forceRequestLocation: true,
};

const optionsByFreshness = {
  // Android's "balanced" accuracy leaves GPS off, and gets no fix without network location.
  recent: {
    accuracy: { android: 'high', ios: 'hundredMeters' },
    maximumAge: RECENT_POSITION_MAX_AGE_MS,
  },
  fresh: { accuracy: { android: 'high', ios: 'nearestTenMeters' }, maximumAge: 0 },
} satisfies Record<string, GeoOptions>;

export function createLocationService(platform: AppServices['platform']): LocationService {
  const isAndroid = platform === 'android';

  function convertErrorCode(code: PositionError) {
    switch (code) {
      case PositionError.PERMISSION_DENIED:
        return 'denied';
      case PositionError.SETTINGS_NOT_SATISFIED:
        return 'servicesOff';
      case PositionError.POSITION_UNAVAILABLE:
        // iOS reports disabled services as a blocked permission, and a missing fix with this code.
        return isAndroid ? 'servicesOff' : 'timeout';
      default:
        return 'timeout';
    }
  }

  return {
    ...(isAndroid ? androidPermissionMethods : iosPermissionMethods),
    getPosition: freshness =>
      new Promise(resolve =>
        Geolocation.getCurrentPosition(
          ({ coords: { latitude: lat, longitude: lng, accuracy: accuracyMeters } }) =>
            resolve({ status: 'found', position: { lat, lng, accuracyMeters } }),
          ({ code }) => resolve({ status: convertErrorCode(code) }),
          { ...commonOptions, ...optionsByFreshness[freshness] },
        ),
      ),
    // iOS has no public link to the Location Services screen.
    openLocationSettings: () =>
      isAndroid
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}
