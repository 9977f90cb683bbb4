import type { User, UserStats } from '@dorobar/shared/api';
import { Badge, Text } from '@dorobar/shared/components';
import { createThemedStyles, radii } from '@dorobar/shared/theme';
import { faAward } from '@fortawesome/free-solid-svg-icons/faAward';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function LevelProgress({ user, stats }: { user: User; stats?: UserStats }) {
  const styles = useStyles();
  const { t } = useTranslation(['account', 'common']);

  function describeProgress({ nextLevel, nextLevelPoints }: UserStats) {
    return nextLevel && nextLevelPoints
      ? t('profile.toNextLevel', {
          // user and stats load separately, so user.points can briefly exceed nextLevelPoints.
          count: Math.max(0, nextLevelPoints - user.points),
          level: t(`common:levels.${nextLevel}`),
        })
      : t('profile.topLevel');
  }

  return (
    <View accessible style={styles.container}>
      <View style={styles.line}>
        <Badge label={t(`common:levels.${user.level}`)} tone="points" icon={faAward} />
        <Text variant="secondary" color="textMuted" isLabel>
          {stats && describeProgress(stats)}
        </Text>
      </View>
      <View style={styles.track}>
        {stats && (
          <View style={[styles.fill, { width: `${getProgressPercent(user.points, stats)}%` }]} />
        )}
      </View>
    </View>
  );
}

function getProgressPercent(points: number, { levelPoints, nextLevelPoints }: UserStats) {
  return nextLevelPoints
    ? (Math.max(0, points - levelPoints) / (nextLevelPoints - levelPoints)) * 100
    : 100;
}

const useStyles = createThemedStyles(colors => ({
  container: { gap: 8 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  track: {
    height: 7,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.skeleton,
  },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.points },
}));
