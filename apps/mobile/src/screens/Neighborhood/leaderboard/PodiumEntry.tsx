import type { LeaderboardEntry } from '@dorobar/shared/api';
import { Avatar, Icon, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { createThemedStyles, radii, useTheme } from '@dorobar/shared/theme';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const LARGE_AVATAR_SIZE = 70;
const SMALL_AVATAR_SIZE = 54;

const medalColors = { 1: 'star', 2: 'silver', 3: 'bronze' } as const;

interface PodiumEntryProps {
  rank: keyof typeof medalColors;
  /** Undefined while no member holds this rank. */
  entry?: LeaderboardEntry;
}

export function PodiumEntry({ rank, entry }: PodiumEntryProps) {
  const styles = useStyles();
  const { t } = useTranslation(['community', 'common']);
  const { formatNumber } = useFormatters();
  const medalColor = useTheme().colors[medalColors[rank]];
  const size = rank === 1 ? LARGE_AVATAR_SIZE : SMALL_AVATAR_SIZE;
  return (
    <View accessible testID={entry && 'leaderboard-entry'} style={styles.entry}>
      <View style={[styles.ring, { borderColor: medalColor, marginTop: LARGE_AVATAR_SIZE - size }]}>
        {entry ? (
          <Avatar member={entry.user} size={size} />
        ) : (
          <View style={[styles.emptyAvatar, { width: size, height: size }]}>
            <Icon icon={faUser} size={size * 0.4} color="silver" />
          </View>
        )}
      </View>
      <View style={[styles.medal, { backgroundColor: medalColor }]}>
        <Text variant="caption" weight="bold" color="onMedal" allowFontScaling={false} isLabel>
          {formatNumber(entry?.rank ?? rank)}
        </Text>
      </View>
      <Text
        variant="bodySmall"
        weight="semibold"
        color={entry ? 'text' : 'textMuted'}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.name}
      >
        {entry?.user.displayName ?? t('leaderboard.openRank')}
      </Text>
      {entry && (
        <Text variant="secondary" color="textMuted" align="center">
          {t('common:pointCount', { count: entry.points })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  entry: { flex: 1, alignItems: 'center' },
  ring: { padding: 3, borderWidth: 3, borderRadius: radii.pill },
  emptyAvatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.elevatedSurface,
  },
  medal: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -12,
    borderRadius: radii.pill,
  },
  name: { alignSelf: 'stretch', paddingHorizontal: 4, paddingTop: 4 },
}));
