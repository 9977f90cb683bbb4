import type { Neighborhood } from '@dorobar/shared/api';
import { useMemo } from 'react';
import type { Coordinates } from '../services/location';
import { useAppSelector } from '../store/hooks';
import { selectDeviceNeighborhood, selectDevicePosition } from '../store/slices/location';

export interface SearchOrigin extends Coordinates {
  source: 'device' | 'chosen' | 'home';
  neighborhood: Neighborhood | null;
}

/** Where "nearby" is measured from, or null until the device or the user tells. */
export function useSearchOrigin(): SearchOrigin | null {
  const position = useAppSelector(selectDevicePosition);
  const neighborhood = useAppSelector(selectDeviceNeighborhood);
  return useMemo(
    () => position && { lat: position.lat, lng: position.lng, source: 'device', neighborhood },
    [position, neighborhood],
  );
}
