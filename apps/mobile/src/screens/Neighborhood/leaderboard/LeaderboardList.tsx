import { EmptyState, Skeleton, SkeletonBlock, SkeletonRows } from '@dorobar/shared/components';
import { createThemedStyles, radii, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faTrophy } from '@fortawesome/free-solid-svg-icons/faTrophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExploreButton } from '../../../components/ExploreButton';
import { PagedList } from '../../../components/PagedList';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { OwnRankRow } from './OwnRankRow';
import { PodiumCard } from './PodiumCard';
import { RANK_AVATAR_SIZE, RankRow } from './RankRow';
import { useLeaderboard } from './useLeaderboard';

export function LeaderboardList({ neighborhoodId }: { neighborhoodId: string }) {
  const styles = useStyles();
  const { t } = useTranslation('community');
  const bottomInset = useBottomInset();
  const { leaderboard, rowQuery } = useLeaderboard(neighborhoodId);
  const [pinnedHeight, setPinnedHeight] = useState(0);
  return (
    <>
      <PagedList
        query={rowQuery}
        // No row takes focus, so a keyboard scrolls the list itself.
        tabIndex={0}
        keyExtractor={entry => entry.user.id}
        renderItem={({ item }) => <RankRow testID="leaderboard-entry" entry={item} />}
        ListHeaderComponent={leaderboard && <PodiumCard leaderboard={leaderboard} />}
        skeleton={<LeaderboardSkeleton />}
        emptyState={
          <EmptyState
            icon={faTrophy}
            tone="points"
            title={t(
              leaderboard?.items.length ? 'leaderboard.shortTitle' : 'leaderboard.emptyTitle',
            )}
            message={t('leaderboard.emptyMessage')}
          >
            <ExploreButton />
          </EmptyState>
        }
        contentContainerStyle={{ paddingBottom: bottomInset + pinnedHeight }}
      />
      {leaderboard && (
        <View
          testID="own-rank"
          onLayout={event => setPinnedHeight(event.nativeEvent.layout.height)}
          style={[styles.pinned, { bottom: bottomInset }]}
        >
          <OwnRankRow leaderboard={leaderboard} />
        </View>
      )}
    </>
  );
}

function LeaderboardSkeleton() {
  const styles = useStyles();
  return (
    <View>
      <Skeleton style={styles.podiumSkeleton}>
        <SkeletonBlock height={204} radius={radii.card} />
      </Skeleton>
      <SkeletonRows rowCount={5} imageSize={RANK_AVATAR_SIZE} isImageRound />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pinned: {
    position: 'absolute',
    start: 0,
    end: 0,
    paddingHorizontal: 8,
    paddingBottom: 8,
    backgroundColor: colors.background,
  },
  podiumSkeleton: { padding: SCREEN_MARGIN },
}));
