import type { LocationService } from '../../src/services/location';
import type { FakeDevice } from './device';

const APPROXIMATE_ACCURACY_METERS = 2000;

export function createFakeLocationService(device: FakeDevice): LocationService {
  return {
    checkPermission: async () => device.getState().locationPermission,
    async requestPermission() {
      const { locationPermission, locationPromptAnswer } = device.getState();
      if (locationPermission === 'denied') {
        device.update({ locationPermission: locationPromptAnswer });
      }
      return device.getState().locationPermission;
    },
    async getPosition() {
      const { locationPermission, locationSignal, position } = device.getState();
      if (locationPermission === 'denied' || locationPermission === 'blocked') {
        return { status: 'denied' };
      }
      if (locationSignal !== 'available') {
        return { status: locationSignal };
      }
      const accuracyMeters =
        locationPermission === 'precise' ? position.accuracyMeters : APPROXIMATE_ACCURACY_METERS;
      return { status: 'found', position: { ...position, accuracyMeters } };
    },
    openLocationSettings: async () => device.recordEvent({ kind: 'settings', detail: 'location' }),
  };
}
