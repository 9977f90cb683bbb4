import type { LeaderboardEntry } from '@dorobar/shared/api';
import { Avatar, ListRow, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export const RANK_AVATAR_SIZE = 38;

interface RankRowProps {
  /** A member without points has no rank. */
  entry: Omit<LeaderboardEntry, 'rank'> & { rank?: number };
  /** Replaces the member's name. */
  title?: string;
  /** Replaces the member's level. */
  subtitle?: string;
  testID?: string;
}

export const RankRow = memo(function RankRow({ entry, title, subtitle, testID }: RankRowProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { rank, points, user } = entry;
  return (
    <View accessible testID={testID}>
      <ListRow
        leading={
          <>
            <Text
              variant="rowTitle"
              align="center"
              maxFontSizeMultiplier={1.3}
              isLabel
              style={styles.rank}
            >
              {rank ? formatNumber(rank) : '–'}
            </Text>
            <Avatar member={user} size={RANK_AVATAR_SIZE} />
          </>
        }
        title={title ?? user.displayName}
        subtitle={subtitle ?? t(`levels.${user.level}`)}
        trailing={
          <Text
            aria-label={t('pointCount', { count: points })}
            variant="rowTitle"
            maxFontSizeMultiplier={1.3}
            isLabel
          >
            {formatNumber(points)}
          </Text>
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  rank: { minWidth: 22 },
});
