import type { Place } from '@dorobar/shared/api';
import { Button, IconTile, Text } from '@dorobar/shared/components';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faBinoculars } from '@fortawesome/free-solid-svg-icons/faBinoculars';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../components/PagedList';
import { PlaceRow } from '../../components/PlaceRow';
import { RetryBanner } from '../../components/RetryBanner';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import type { MapPlaces } from './useMapPlaces';

interface MapPlaceListProps extends Pick<FlashListProps<Place>, 'renderScrollComponent'> {
  places: MapPlaces;
  /** undefined when the area is already the widest. */
  onWiden: (() => void) | undefined;
}

export function MapPlaceList({ places, onWiden, renderScrollComponent }: MapPlaceListProps) {
  const openPlace = useOpenPlace();
  const listRef = useRef<FlashListRef<Place>>(null);
  const firstPlaceId = places.listQuery.data?.pages[0]?.items[0]?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstPlaceId]);

  return (
    <PagedList
      ref={listRef}
      testID="map-place-list"
      query={places.listQuery}
      keepsPreviousItems
      keyExtractor={place => place.id}
      renderItem={({ item }) => <PlaceRow place={item} onPress={openPlace} />}
      emptyState={<EmptyArea places={places} onWiden={onWiden} />}
      ErrorComponent={RetryBanner}
      // In a sheet, pulling down moves the sheet instead of refreshing.
      {...(renderScrollComponent && { renderScrollComponent, onRefresh: undefined })}
    />
  );
}

/** Compact, so that it fits the half-open sheet. */
function EmptyArea({ places, onWiden }: MapPlaceListProps) {
  const { t } = useTranslation('map');
  return (
    <View style={styles.empty}>
      <IconTile icon={faBinoculars} />
      <View style={styles.emptyContent}>
        <Text role="heading" variant="rowTitle">
          {t('empty.title')}
        </Text>
        {onWiden && <Button label={t('empty.widen')} isCompact onPress={onWiden} />}
        {places.category && (
          <Button
            label={t('empty.clearFilter')}
            variant="secondary"
            isCompact
            onPress={() => places.setCategory(undefined)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexDirection: 'row', gap: 16, padding: SCREEN_MARGIN },
  emptyContent: { flex: 1, justifyContent: 'center', gap: 6 },
});
