import { Text } from '@dorobar/shared/components';
import type { Coordinates } from '@dorobar/shared/geo';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CategoryChips } from '../../components/CategoryChips';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { createViewport } from '../../geo/viewport';
import { MapPlaceList } from './MapPlaceList';
import { PlaceListHeader } from './PlaceListHeader';
import { useMapPlaces } from './useMapPlaces';

// At Tehran's latitude, these reach about 3 km and 50 km from the origin.
const NEARBY_ZOOM = 13.4;
const WIDE_ZOOM = 9.3;

/** The Map tab of a build without a Mapbox access token. */
export function PlaceListView({ origin }: { origin: Coordinates }) {
  const { t } = useTranslation('map');
  const [zoom, setZoom] = useState(NEARBY_ZOOM);
  const places = useMapPlaces(createViewport({ ...origin, zoom }), origin);
  return (
    <Screen>
      <OfflineBanner />
      <View style={styles.heading}>
        <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={1.3}>
          {t('list.title')}
        </Text>
        <Text variant="secondary" color="textMuted" maxFontSizeMultiplier={1.3}>
          {t('list.notice')}
        </Text>
      </View>
      <CategoryChips selectedId={places.category} onSelect={places.setCategory} />
      <PlaceListHeader places={places} />
      <MapPlaceList
        places={places}
        onWiden={zoom === WIDE_ZOOM ? undefined : () => setZoom(WIDE_ZOOM)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
