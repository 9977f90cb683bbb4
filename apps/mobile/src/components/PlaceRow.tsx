import type { Place } from '@dorobar/shared/api';
import { PlaceThumbnail, Text, Touchable } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlaceOpenState } from './PlaceOpenState';
import { PlaceRatingLine } from './PlaceRatingLine';

interface PlaceRowProps {
  place: Place;
  onPress: (place: Place) => void;
}

export const PlaceRow = memo(function PlaceRow({ place, onPress }: PlaceRowProps) {
  const { t } = useTranslation('app');
  const { formatName, formatDistance } = useFormatters();
  return (
    <Touchable testID="place-row" onPress={() => onPress(place)} style={styles.row}>
      <PlaceThumbnail place={place} size={76} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
            {formatName(place)}
          </Text>
          {place.distanceMeters !== undefined && (
            <Text variant="secondary" color="textMuted">
              {formatDistance(place.distanceMeters)}
            </Text>
          )}
        </View>
        <PlaceRatingLine
          place={place}
          detail={place.ratingCount === 0 ? place.address : undefined}
        />
        <PlaceOpenState place={place} />
        {place.matchedMenuItem && (
          <Text variant="secondary" color="accentText" numberOfLines={1}>
            {t('onMenu', { dish: place.matchedMenuItem })}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
  },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: 8, marginBottom: -2 },
  name: { flex: 1 },
});
