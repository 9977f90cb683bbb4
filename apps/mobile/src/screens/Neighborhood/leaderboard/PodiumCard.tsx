import type { Leaderboard } from '@dorobar/shared/api';
import { Badge, Card, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PodiumEntry } from './PodiumEntry';

export function PodiumCard({ leaderboard }: { leaderboard: Leaderboard }) {
  const { t } = useTranslation('community');
  const { formatMonthName } = useFormatters();
  const { items, calendar, monthStart, remainingDayCount } = leaderboard;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="rowTitle" isLabel>
          {formatMonthName(monthStart, calendar)}
        </Text>
        <Badge
          tone="points"
          icon={faHourglassHalf}
          label={
            remainingDayCount > 0
              ? t('leaderboard.daysLeft', { count: remainingDayCount })
              : t('leaderboard.lastDay')
          }
        />
      </View>
      <View style={styles.entries}>
        {/* Reversed, so that rank 1 is in the middle and first in the reading order. */}
        <View style={styles.reversedPair}>
          <PodiumEntry rank={1} entry={items[0]} />
          <PodiumEntry rank={2} entry={items[1]} />
        </View>
        <PodiumEntry rank={3} entry={items[2]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, margin: SCREEN_MARGIN, marginBottom: 6 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  entries: { flexDirection: 'row' },
  reversedPair: { flex: 2, flexDirection: 'row-reverse' },
});
