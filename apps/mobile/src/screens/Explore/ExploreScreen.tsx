import { useCallback, useState } from 'react';
import { LocationGate } from '../../components/LocationGate';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ExploreHeader } from './ExploreHeader';
import { LastPlaceList, useLastPlaces } from './LastPlaceList';
import { PlaceSearch } from './PlaceSearch';
import { SearchAreaSheet } from './SearchAreaSheet';

export function ExploreScreen() {
  const lastPlaces = useLastPlaces(!useIsOnline());
  const [isAreaSheetOpen, setIsAreaSheetOpen] = useState(false);
  const openAreaSheet = useCallback(() => setIsAreaSheetOpen(true), []);

  const offlineFallback = lastPlaces && (
    <Screen>
      <ExploreHeader origin={null} onChangeArea={openAreaSheet} />
      <OfflineBanner />
      <LastPlaceList places={lastPlaces} />
    </Screen>
  );

  return (
    <>
      <LocationGate fallback={offlineFallback}>
        {origin => <PlaceSearch origin={origin} onChangeArea={openAreaSheet} />}
      </LocationGate>
      {isAreaSheetOpen && <SearchAreaSheet onDismiss={() => setIsAreaSheetOpen(false)} />}
    </>
  );
}
