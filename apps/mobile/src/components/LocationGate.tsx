import type { Neighborhood } from '@dorobar/shared/api';
import type { ReactNode } from 'react';
import { useLocationIssue } from '../hooks/useLocationIssue';
import { useSearchOrigin, type SearchOrigin } from '../hooks/useSearchOrigin';
import { useAppDispatch } from '../store/hooks';
import { neighborhoodChosen } from '../store/slices/searchArea';
import { LocatingState } from './location/LocatingState';
import { LocationSetup } from './location/LocationSetup';
import { OfflineBanner } from './OfflineBanner';
import { Screen } from './Screen';

interface LocationGateProps {
  children: (origin: SearchOrigin) => ReactNode;
  /** Replaces the gate's own screen while there is no origin. */
  fallback?: ReactNode;
}

/**
 * Shows the explanation, the locating skeleton or the neighborhood picker until there is an origin.
 * Those states have their own Screen, so the caller's Screen goes inside children.
 */
export function LocationGate({ children, fallback = <MissingOriginScreen /> }: LocationGateProps) {
  const origin = useSearchOrigin();
  return origin ? children(origin) : fallback;
}

function MissingOriginScreen() {
  const dispatch = useAppDispatch();
  const issue = useLocationIssue();
  const chooseNeighborhood = (neighborhood: Neighborhood) =>
    dispatch(neighborhoodChosen(neighborhood));
  return (
    <Screen>
      <OfflineBanner />
      {issue ? (
        <LocationSetup {...issue} onSelect={chooseNeighborhood} />
      ) : (
        <LocatingState onSelect={chooseNeighborhood} />
      )}
    </Screen>
  );
}
