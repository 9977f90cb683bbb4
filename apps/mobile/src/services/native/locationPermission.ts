import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  type PermissionStatus,
} from 'react-native-permissions';
import type { LocationPermission, LocationService } from '../location';

type PermissionMethods = Pick<LocationService, 'checkPermission' | 'requestPermission'>;

const { ACCESS_FINE_LOCATION: FINE, ACCESS_COARSE_LOCATION: COARSE } = PERMISSIONS.ANDROID;
const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'CheckIn';

/** Android 12 and later ignore a request for fine location without coarse location. */
export const androidPermissionMethods: PermissionMethods = {
  checkPermission: async () => convertAndroidStatuses(await checkMultiple([FINE, COARSE])),
  requestPermission: async () => convertAndroidStatuses(await requestMultiple([FINE, COARSE])),
};

export const iosPermissionMethods: PermissionMethods = {
  checkPermission: checkIosPermission,
  async requestPermission() {
    if ((await checkIosPermission()) === 'approximate') {
      // Rejects when iOS declines to show the prompt, which leaves the permission approximate.
      await requestLocationAccuracy({ purposeKey: PRECISE_LOCATION_PURPOSE_KEY }).catch(
        () => undefined,
      );
    } else {
      await request(LOCATION_WHEN_IN_USE);
    }
    return checkIosPermission();
  },
};

function convertAndroidStatuses(
  statuses: Record<typeof FINE | typeof COARSE, PermissionStatus>,
): LocationPermission {
  if (statuses[FINE] === 'granted') {
    return 'precise';
  }
  return statuses[COARSE] === 'granted' ? 'approximate' : convertDenial(statuses[COARSE]);
}

async function checkIosPermission(): Promise<LocationPermission> {
  const status = await check(LOCATION_WHEN_IN_USE);
  if (status !== 'granted') {
    return convertDenial(status);
  }
  return (await checkLocationAccuracy()) === 'full' ? 'precise' : 'approximate';
}

function convertDenial(status: PermissionStatus): LocationPermission {
  return status === 'denied' ? 'denied' : 'blocked';
}
