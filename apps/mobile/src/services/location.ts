import type { Coordinates } from '@dorobar/shared/geo';

export interface Position extends Coordinates {
  accuracyMeters: number;
}

/** denied can still be requested, and covers "never asked"; blocked needs the system settings. */
export type LocationPermission = 'precise' | 'approximate' | 'denied' | 'blocked';

export type PositionResult =
  { status: 'found'; position: Position } | { status: 'denied' | 'servicesOff' | 'timeout' };

export interface LocationService {
  /** Shows no prompt. Android reports a blocked permission as denied here. */
  checkPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** recent accepts a cached, coarse fix; fresh waits for a new, precise one. */
  getPosition(freshness: 'recent' | 'fresh'): Promise<PositionResult>;
  /** Opens the screen where location services are switched on. */
  openLocationSettings(): Promise<void>;
}
