import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../format';
import { Icon } from './Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5];

interface StarsProps {
  rating: number;
  size?: number;
}

/** Five stars, filled up to a rating that may be fractional. */
export function Stars({ rating, size = 14 }: StarsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View
      accessible
      role="img"
      aria-label={t('ratingLabel', { rating: formatNumber(rating) })}
      style={styles.row}
    >
      {STAR_VALUES.map(value => {
        const filledFraction = rating - value + 1;
        return (
          <View key={value}>
            <Icon icon={faStar} size={size} color={filledFraction >= 1 ? 'star' : 'border'} />
            {filledFraction > 0 && filledFraction < 1 && (
              <View style={[styles.partialStar, { width: size * filledFraction }]}>
                <Icon icon={faStar} size={size} color="star" />
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
  partialStar: { position: 'absolute', start: 0, alignItems: 'flex-start', overflow: 'hidden' },
});
