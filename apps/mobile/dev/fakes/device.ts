import type { Language } from '@dorobar/shared/api';
import type { LocationPermission, Position } from '../../src/services/location';

/** Something that the app asked the device to do. */
export interface DeviceEvent {
  kind: 'link' | 'settings' | 'share' | 'clipboard' | 'haptics' | 'notification';
  detail: string;
  /** Set for a notification: what a tap on it does. */
  onPress?: () => void;
}

export interface DeviceSettings {
  platform: 'android' | 'ios';
  language: Language;
  isOnline: boolean;
  locationPermission: LocationPermission;
  /** The user's answer to the system prompt, which appears while the permission is denied. */
  locationPromptAnswer: LocationPermission;
  locationSignal: 'available' | 'servicesOff' | 'timeout';
  position: Position;
  isPhotoAccessAllowed: boolean;
  /** Links with these schemes are rejected, as when their app is not installed. */
  missingAppSchemes: string[];
  hasMapToken: boolean;
  areMapTilesFailing: boolean;
}

export interface DeviceState extends DeviceSettings {
  isRightToLeft: boolean;
  events: DeviceEvent[];
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

export const defaultDeviceSettings: DeviceSettings = {
  platform: 'android',
  language: 'en',
  isOnline: true,
  locationPermission: 'precise',
  locationPromptAnswer: 'precise',
  locationSignal: 'available',
  // Yousef Abad, Tehran.
  position: { lat: 35.7246, lng: 51.4069, accuracyMeters: 10 },
  isPhotoAccessAllowed: true,
  missingAppSchemes: [],
  hasMapToken: true,
  areMapTilesFailing: false,
};

/** The observable state behind the fake services. Tests and the preview's panel change it. */
export function createFakeDevice(settings: Partial<DeviceSettings> = {}) {
  let state: DeviceState = {
    ...defaultDeviceSettings,
    ...settings,
    isRightToLeft: false,
    events: [],
  };
  const listeners = new Set<() => void>();

  function update(changes: Partial<DeviceState>) {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  return {
    update,
    getState: () => state,
    recordEvent: (event: DeviceEvent) => update({ events: [...state.events, event] }),
    /** The details of the recorded events of one kind, oldest first. */
    listEvents: (kind: DeviceEvent['kind']) =>
      state.events.filter(event => event.kind === kind).map(event => event.detail),
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
