import type { Place } from '@dorobar/shared/api';
import { Icon, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** "★ 4.7 (128) · Restaurant", or the category alone for a place without reviews. */
export function PlaceRatingLine({ place, detail }: { place: Place; detail?: string }) {
  const { t } = useTranslation();
  const { formatNumber, formatRating, joinDetails } = useFormatters();
  const isRated = place.ratingCount > 0;
  return (
    <View style={styles.line}>
      {isRated && (
        <>
          <Icon icon={faStar} size={12} color="star" />
          <Text variant="secondary" weight="semibold" isLabel>
            {formatRating(place.ratingAvg)}
          </Text>
        </>
      )}
      <Text variant="secondary" color="textMuted" numberOfLines={1} isLabel style={styles.details}>
        {joinDetails(
          isRated && `(${formatNumber(place.ratingCount)})`,
          t(`categories.${place.categoryId}`),
          detail,
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  details: { flexShrink: 1 },
});
