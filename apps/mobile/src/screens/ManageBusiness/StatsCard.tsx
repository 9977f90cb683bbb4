import type { BusinessStats } from '@dorobar/shared/api';
import { Banner, Card, Skeleton, SkeletonBlock, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckInChart } from './CheckInChart';

interface StatsCardProps {
  stats: BusinessStats | undefined;
  hasFailed: boolean;
  onRetry: () => void;
}

export function StatsCard({ stats, hasFailed, onRetry }: StatsCardProps) {
  const { t } = useTranslation(['manage', 'common']);

  function renderContent() {
    if (stats) {
      return (
        <>
          <Figures stats={stats} />
          <CheckInChart days={stats.days} />
        </>
      );
    }
    return hasFailed ? (
      <Banner
        icon={faTriangleExclamation}
        message={t('stats.failed')}
        action={{ label: t('common:actions.retry'), onPress: onRetry }}
      />
    ) : (
      <Skeleton style={styles.card}>
        <SkeletonBlock height={48} />
        <SkeletonBlock height={86} />
      </Skeleton>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.titleLine}>
        <Text role="heading" variant="rowTitle">
          {t('stats.title')}
        </Text>
        {stats && <CheckInTrend stats={stats} />}
      </View>
      {renderContent()}
    </Card>
  );
}

/** The change from the previous 30 days. Renders nothing without a base to compare with. */
function CheckInTrend({ stats: { checkInCount, previousCheckInCount } }: { stats: BusinessStats }) {
  const { t } = useTranslation('manage');
  const percent =
    previousCheckInCount > 0 ? Math.round((checkInCount / previousCheckInCount - 1) * 100) : 0;

  if (percent === 0) {
    return null;
  }
  return (
    <Text variant="secondary" weight="semibold" color={percent > 0 ? 'success' : 'textMuted'}>
      {t(percent > 0 ? 'stats.increase' : 'stats.decrease', { percent: Math.abs(percent) })}
    </Text>
  );
}

function Figures({ stats }: { stats: BusinessStats }) {
  const { t } = useTranslation('manage');
  const { formatNumber, formatRating } = useFormatters();

  // In pairs, so that large text wraps them two by two.
  return (
    <View style={styles.figures}>
      <View style={styles.pair}>
        <Figure label={t('stats.checkIns')} value={formatNumber(stats.checkInCount)} />
        <Figure label={t('stats.reviews')} value={formatNumber(stats.reviewCount)} />
      </View>
      <View style={styles.pair}>
        <Figure
          label={t('stats.rating')}
          value={stats.ratingAvg ? formatRating(stats.ratingAvg) : '–'}
        />
        <Figure label={t('stats.saves')} value={formatNumber(stats.saveCount)} />
      </View>
    </View>
  );
}

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
      <Text variant="section" weight="bold" style={styles.value}>
        {value}
      </Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap' },
  pair: { flexGrow: 1, minWidth: '50%', flexDirection: 'row', gap: 4 },
  figure: { flexGrow: 1, alignItems: 'center' },
  value: { fontSize: 21, lineHeight: 30 },
});
