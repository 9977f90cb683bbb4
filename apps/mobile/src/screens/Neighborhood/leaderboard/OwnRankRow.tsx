import type { Leaderboard } from '@dorobar/shared/api';
import { Icon, ListRow } from '@dorobar/shared/components';
import { createThemedStyles } from '@dorobar/shared/theme';
import { faTrophy } from '@fortawesome/free-solid-svg-icons/faTrophy';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn';
import { REVIEW_POINTS } from '../../../store/reviewRules';
import { RankRow } from './RankRow';

export function OwnRankRow({ leaderboard }: { leaderboard: Leaderboard }) {
  const styles = useStyles();
  const { t } = useTranslation('community');
  const user = useCurrentUser();
  const requireSignIn = useRequireSignIn();
  return (
    <View style={styles.card}>
      {user ? (
        <RankRow
          entry={leaderboard.ownEntry ?? { user, points: 0 }}
          title={t('ownRank.title')}
          subtitle={getRankHint(leaderboard, t)}
        />
      ) : (
        <ListRow
          leading={<Icon icon={faTrophy} size={22} color="accent" />}
          title={t('ownRank.visitorTitle')}
          subtitle={t('ownRank.visitorHint')}
          onPress={requireSignIn}
        />
      )}
    </View>
  );
}

function getRankHint({ ownEntry, pointsToNextRank }: Leaderboard, t: TFunction<'community'>) {
  if (!ownEntry) {
    return t('ownRank.unranked');
  }
  if (!pointsToNextRank) {
    return t('ownRank.first');
  }
  const rank = ownEntry.rank - 1;
  return pointsToNextRank <= REVIEW_POINTS
    ? t('ownRank.oneReviewToPass', { rank })
    : t('ownRank.pointsToPass', { points: pointsToNextRank, rank });
}

const useStyles = createThemedStyles(colors => ({
  card: {
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));
