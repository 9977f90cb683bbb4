import type { Place } from '@dorobar/shared/api';
import { Icon, PlaceThumbnail, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { getDistanceMeters } from '@dorobar/shared/geo';
import { createThemedStyles, radii } from '@dorobar/shared/theme';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { View } from 'react-native';
import { PlaceRatingLine } from '../../../components/PlaceRatingLine';
import { useSearchOrigin } from '../../../hooks/useSearchOrigin';

export function VisitedPlaceCard({ place }: { place: Place }) {
  const styles = useStyles();
  const { formatDistance, formatName } = useFormatters();
  const origin = useSearchOrigin();
  return (
    <View style={styles.card}>
      <PlaceThumbnail place={place} size={44} />
      <View style={styles.texts}>
        <Text variant="bodySmall" weight="semibold" numberOfLines={2} isLabel>
          {formatName(place)}
        </Text>
        <PlaceRatingLine
          place={place}
          detail={origin ? formatDistance(getDistanceMeters(origin, place)) : undefined}
        />
      </View>
      <Icon icon={faChevronRight} size={12} color="textMuted" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: 8,
    padding: 8,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
