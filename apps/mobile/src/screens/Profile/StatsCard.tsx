import type { User } from '@dorobar/shared/api';
import { Card, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetUserStatsQuery } from '../../store/endpoints/account';
import { LevelProgress } from './LevelProgress';

export function StatsCard({ user }: { user: User }) {
  const { t } = useTranslation('account');
  const { formatNumber } = useFormatters();
  const { data: stats } = useGetUserStatsQuery(undefined, { refetchOnFocus: true });
  return (
    <Card style={styles.card}>
      <View style={styles.stats}>
        <Stat
          testID="profile-points"
          label={t('profile.points')}
          value={formatNumber(user.points)}
        />
        <Stat
          label={t('profile.thisMonth')}
          value={stats?.rank ? t('profile.rank', { rank: stats.rank }) : undefined}
        />
        <Stat
          label={t('profile.placesVisited')}
          value={stats && formatNumber(stats.visitedPlaceCount)}
        />
      </View>
      <LevelProgress user={user} stats={stats} />
    </Card>
  );
}

function Stat({ label, value, testID }: { label: string; value?: string; testID?: string }) {
  return (
    <View accessible style={styles.stat}>
      <Text
        testID={testID}
        variant="section"
        weight="bold"
        color={value ? 'text' : 'textMuted'}
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.value}
      >
        {value ?? '–'}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  stats: { flexDirection: 'row', gap: 4 },
  stat: { flex: 1 },
  value: { fontSize: 21 },
});
