import type { Place } from '@dorobar/shared/api';
import { Icon, PlaceThumbnail, Text, Touchable } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { createThemedStyles } from '@dorobar/shared/theme';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { memo } from 'react';
import { View } from 'react-native';
import { PlaceOpenState } from '../../components/PlaceOpenState';

interface PlaceCardProps {
  place: Place;
  onPress: (place: Place) => void;
}

export const PlaceCard = memo(function PlaceCard({ place, onPress }: PlaceCardProps) {
  const styles = useStyles();
  const { formatName, formatRating } = useFormatters();
  return (
    <Touchable onPress={() => onPress(place)} style={styles.card}>
      <PlaceThumbnail place={place} size={44} />
      <View style={styles.fill}>
        <Text weight="semibold" numberOfLines={1}>
          {formatName(place)}
        </Text>
        <View style={styles.details}>
          {place.ratingCount > 0 && (
            <>
              <Icon icon={faStar} size={11} color="star" />
              <Text variant="secondary" color="textMuted" style={styles.rating}>
                {formatRating(place.ratingAvg)}
              </Text>
            </>
          )}
          <View style={styles.fill}>
            <PlaceOpenState place={place} />
          </View>
        </View>
      </View>
      <Icon icon={faChevronRight} size={12} color="textMuted" />
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 8,
    paddingEnd: 12,
    borderRadius: 16,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  rating: { marginEnd: 4 },
}));
