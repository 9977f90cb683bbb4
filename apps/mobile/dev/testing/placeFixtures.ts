import type { AppConfig, CheckInResult, RideProvider } from '@dorobar/shared/api';
import { v4 as generateUuid } from 'uuid';

export function buildRideConfig(overrides: Partial<RideProvider> = {}): AppConfig {
  return {
    ride: {
      name: 'Test Ride',
      urlTemplate: 'ride://go?to={lat},{lng}',
      androidStoreUrl: 'https://store.test/android',
      iosStoreUrl: 'https://store.test/ios',
      ...overrides,
    },
    rulesUrl: '/rules',
    privacyUrl: '/privacy',
    accountDeletionUrl: '/delete-account',
  };
}

export function buildCheckInResult(overrides: Partial<CheckInResult> = {}): CheckInResult {
  return {
    id: generateUuid(),
    userId: generateUuid(),
    placeId: generateUuid(),
    neighborhoodId: generateUuid(),
    visitedAt: '2027-01-09T06:00:00Z',
    visitedOn: '2027-01-09',
    isShared: false,
    isShareable: true,
    pointsAwarded: 2,
    visitCount: 1,
    ...overrides,
  };
}
