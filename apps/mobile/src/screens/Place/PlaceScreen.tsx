import { ErrorState } from '@dorobar/shared/components';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { StackScreenProps } from '../../navigation/types';
import { PlacePage } from './PlacePage';
import { PlaceSkeleton } from './PlaceSkeleton';
import { usePlace } from './usePlace';

export function PlaceScreen({ route }: StackScreenProps<'Place'>) {
  const { place, detail, error, refetch, isRefreshing, refreshPlace } = usePlace(
    route.params.placeId,
  );
  const placeholder = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <PlaceSkeleton hasHeader={!place} />
  );

  if (!place) {
    return (
      <Screen>
        <ScreenHeader />
        {placeholder}
      </Screen>
    );
  }
  return (
    <PlacePage
      key={place.id}
      place={place}
      detail={detail}
      placeholder={placeholder}
      isRefreshing={isRefreshing}
      onRefresh={refreshPlace}
    />
  );
}
