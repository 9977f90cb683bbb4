import type { DailyActivity } from '@dorobar/shared/api';
import { Icon, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { applyOpacity, createThemedStyles, radii } from '@dorobar/shared/theme';
import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 4;
const HIGHLIGHTED_DAY_COUNT = 7;

/** Check-ins per day, oldest first, with the last week highlighted. */
export function CheckInChart({ days }: { days: DailyActivity[] }) {
  const styles = useStyles();
  const { t } = useTranslation(['manage', 'common']);
  const { formatDate } = useFormatters();
  const [firstDay] = days;
  const [peakDay] = [...days].sort((first, second) => second.checkInCount - first.checkInCount);

  if (!firstDay || !peakDay?.checkInCount) {
    return (
      <View style={styles.empty}>
        <Icon icon={faChartSimple} size={20} color="textMuted" />
        <Text variant="secondary" color="textMuted" style={styles.emptyText}>
          {t('stats.noCheckIns')}
        </Text>
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('stats.chartLabel', {
        checkInCount: peakDay.checkInCount,
        date: formatDate(peakDay.date),
      })}
    >
      <View style={styles.bars}>
        {days.map(({ date, checkInCount }, index) => (
          <View
            key={date}
            style={[
              styles.bar,
              index >= days.length - HIGHLIGHTED_DAY_COUNT && styles.highlightedBar,
              checkInCount === 0 && styles.zeroBar,
              {
                height: Math.max(
                  MIN_BAR_HEIGHT,
                  (MAX_BAR_HEIGHT * checkInCount) / peakDay.checkInCount,
                ),
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {[formatDate(firstDay.date), t('common:dates.today')].map(label => (
          <Text key={label} variant="caption" color="textMuted">
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, borderRadius: 3, backgroundColor: applyOpacity(colors.accent, 0.35) },
  highlightedBar: { backgroundColor: colors.accent },
  zeroBar: { backgroundColor: colors.border },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 6, marginBottom: -4 },
  empty: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: radii.control,
    backgroundColor: colors.elevatedSurface,
  },
  emptyText: { flex: 1 },
}));
