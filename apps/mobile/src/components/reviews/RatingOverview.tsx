import type { RatingSummary } from '@dorobar/shared/api';
import { STAR_VALUES, Stars, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { createThemedStyles, radii, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const DESCENDING_STAR_VALUES = [...STAR_VALUES].reverse();

/** The average rating beside its histogram. summary.count must be positive. */
export function RatingOverview({ summary }: { summary: RatingSummary }) {
  const styles = useStyles();
  const { t } = useTranslation(['reviews', 'common']);
  const { formatNumber, formatRating } = useFormatters();
  return (
    <View testID="rating-overview" style={styles.overview}>
      <View accessible style={styles.average}>
        <Text variant="display" maxFontSizeMultiplier={1.3} isLabel>
          {formatRating(summary.average)}
        </Text>
        <Stars rating={summary.average} />
        <Text variant="caption" color="textMuted">
          {t('common:reviewCount', { count: summary.count })}
        </Text>
      </View>
      <View style={styles.histogram}>
        {DESCENDING_STAR_VALUES.map(stars => {
          const reviewCount = summary.histogram[stars - 1] ?? 0;
          return (
            <View
              key={stars}
              accessible
              role="img"
              aria-label={t('histogramRow', { stars, reviewCount })}
              style={styles.row}
            >
              <Text variant="caption" color="textMuted" align="center" isLabel style={styles.digit}>
                {formatNumber(stars)}
              </Text>
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${(reviewCount / summary.count) * 100}%` }]} />
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  overview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 20,
    paddingHorizontal: SCREEN_MARGIN,
  },
  average: { alignItems: 'center', gap: 3 },
  histogram: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  digit: { minWidth: 10 },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.skeleton },
  bar: { height: 7, borderRadius: radii.pill, backgroundColor: colors.star },
}));
