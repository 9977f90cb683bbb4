import type { Neighborhood } from '@dorobar/shared/api';
import type { Coordinates } from '@dorobar/shared/geo';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../store/hooks';
import {
  selectDeviceNeighborhood,
  selectDeviceSearchPoint,
  selectIsOutsideCoverage,
  selectLocationResult,
} from '../store/slices/location';
import { selectChosenNeighborhood } from '../store/slices/searchArea';
import { selectUser } from '../store/slices/session';
import type { RootState } from '../store/types';

export interface SearchOrigin extends Coordinates {
  source: 'device' | 'chosen' | 'home';
  neighborhood: Neighborhood | null;
}

/** Where "nearby" is measured from, or null until the device or the user tells. */
export function useSearchOrigin(): SearchOrigin | null {
  return useAppSelector(selectSearchOrigin, shallowEqual);
}

function selectSearchOrigin(state: RootState): SearchOrigin | null {
  const chosenNeighborhood = selectChosenNeighborhood(state);
  if (chosenNeighborhood) {
    return createCenterOrigin(chosenNeighborhood, 'chosen');
  }
  const searchPoint = selectDeviceSearchPoint(state);
  if (searchPoint && !selectIsOutsideCoverage(state)) {
    return { ...searchPoint, source: 'device', neighborhood: selectDeviceNeighborhood(state) };
  }
  const homeNeighborhood = selectUser(state)?.homeNeighborhood;
  const hasAttemptFinished = selectLocationResult(state) !== null;
  return homeNeighborhood && hasAttemptFinished && !selectIsOutsideCoverage(state)
    ? createCenterOrigin(homeNeighborhood, 'home')
    : null;
}

function createCenterOrigin(neighborhood: Neighborhood, source: 'chosen' | 'home'): SearchOrigin {
  return { lat: neighborhood.centerLat, lng: neighborhood.centerLng, source, neighborhood };
}
