import type { Place } from '@dorobar/shared/api';
import { Divider, Text } from '@dorobar/shared/components';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PagedQuery } from '../../components/PagedList';
import { PlaceRow } from '../../components/PlaceRow';
import { RetryBanner } from '../../components/RetryBanner';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { useListLastPlacesQuery } from '../../store/endpoints/search';

/** Reads the stored list each time isEnabled becomes true. Returns undefined without one. */
export function useLastPlaces(isEnabled: boolean): Place[] | undefined {
  const options = { skip: !isEnabled, refetchOnMountOrArgChange: true };
  return useListLastPlacesQuery(undefined, options).currentData ?? undefined;
}

interface LastPlaceListProps {
  places: Place[];
  /** The search that this list stands in for. */
  failedQuery?: Pick<PagedQuery<Place>, 'error' | 'refetch'>;
}

/** The stored list, under its own heading because it can belong to another origin. */
export function LastPlaceList({ places, failedQuery }: LastPlaceListProps) {
  const { t } = useTranslation('explore');
  const openPlace = useOpenPlace();
  const isOnline = useIsOnline();
  const bottomInset = useBottomInset();
  return (
    <FlashList
      data={places}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PlaceRow place={item} onPress={openPlace} />}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      ListHeaderComponent={
        <>
          {isOnline && failedQuery && (
            <RetryBanner error={failedQuery.error} onRetry={failedQuery.refetch} />
          )}
          <Text role="heading" variant="section" style={styles.heading}>
            {t('results.last')}
          </Text>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
});
