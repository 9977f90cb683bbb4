import { Linking, NativeModules } from 'react-native';
import * as permissions from 'react-native-permissions';
import { createLocationService } from './location';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-geolocation-service', () => {
  jest.requireActual('react-native').NativeModules.RNFusedLocation = {
    getCurrentPosition: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('react-native-geolocation-service');
});

const { ACCESS_FINE_LOCATION: FINE, ACCESS_COARSE_LOCATION: COARSE } =
  permissions.PERMISSIONS.ANDROID;
const { getCurrentPosition } = NativeModules.RNFusedLocation;
const android = createLocationService('android');
const ios = createLocationService('ios');

beforeEach(() => jest.clearAllMocks());

describe('the Android permission', () => {
  it.each([
    ['precise', 'granted', 'granted'],
    ['approximate', 'blocked', 'granted'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ])('is %s when fine is %s and coarse is %s', async (expected, fine, coarse) => {
    permissions.requestMultiple.mockResolvedValue({ [FINE]: fine, [COARSE]: coarse });

    expect(await android.requestPermission()).toBe(expected);
    expect(permissions.requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
  });

  it('is checked without a prompt', async () => {
    permissions.checkMultiple.mockResolvedValue({ [FINE]: 'denied', [COARSE]: 'denied' });

    expect(await android.checkPermission()).toBe('denied');
    expect(permissions.requestMultiple).not.toHaveBeenCalled();
  });
});

describe('the iOS permission', () => {
  function setPermission(status, accuracy) {
    permissions.check.mockResolvedValue(status);
    permissions.checkLocationAccuracy.mockImplementation(
      async () => accuracy ?? Promise.reject(new Error('cannot_check_location_accuracy')),
    );
  }

  it.each([
    ['precise', 'granted', 'full'],
    ['approximate', 'granted', 'reduced'],
    ['denied', 'denied', undefined],
    ['blocked', 'blocked', undefined],
    ['blocked', 'unavailable', undefined],
  ])('is %s when the status is %s and the accuracy %s', async (expected, status, accuracy) => {
    setPermission(status, accuracy);

    expect(await ios.checkPermission()).toBe(expected);
  });

  it('accepts an approximate answer without a second prompt', async () => {
    setPermission('denied');
    permissions.request.mockImplementation(async () => setPermission('granted', 'reduced'));

    expect(await ios.requestPermission()).toBe('approximate');
    expect(permissions.requestLocationAccuracy).not.toHaveBeenCalled();
  });

  it('is upgraded from approximate by a later request', async () => {
    setPermission('granted', 'reduced');
    permissions.requestLocationAccuracy.mockImplementation(async () =>
      setPermission('granted', 'full'),
    );

    expect(await ios.requestPermission()).toBe('precise');
  });

  it('stays approximate when the upgrade prompt is not shown', async () => {
    setPermission('granted', 'reduced');
    permissions.requestLocationAccuracy.mockRejectedValue(new Error('kCLErrorPromptDeclined'));

    expect(await ios.requestPermission()).toBe('approximate');
  });
});

describe('getPosition', () => {
  it('returns the coordinates with their accuracy', async () => {
    getCurrentPosition.mockImplementation((_options, onSuccess) =>
      onSuccess({ coords: { latitude: 35.73, longitude: 51.4, accuracy: 12 } }),
    );

    expect(await android.getPosition('recent')).toEqual({
      status: 'found',
      position: { lat: 35.73, lng: 51.4, accuracyMeters: 12 },
    });
  });

  it('waits a limited time for a fresh position and accepts no cached one', () => {
    void android.getPosition('fresh');

    expect(getCurrentPosition.mock.lastCall[0]).toMatchObject({ maximumAge: 0, timeout: 15_000 });
  });

  it.each([
    ['android', 1, 'denied'],
    ['android', 2, 'servicesOff'],
    ['ios', 2, 'timeout'],
    ['android', 3, 'timeout'],
    ['android', 4, 'timeout'],
    ['android', 5, 'servicesOff'],
    ['android', -1, 'timeout'],
  ])('on %s converts error code %d to %s', async (platform, code, status) => {
    getCurrentPosition.mockImplementation((_options, _onSuccess, onError) => onError({ code }));

    expect(await createLocationService(platform).getPosition('fresh')).toEqual({ status });
  });
});

describe('openLocationSettings', () => {
  it('opens the location switch on Android', async () => {
    await android.openLocationSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });

  it('opens the app’s settings on iOS', async () => {
    await ios.openLocationSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
