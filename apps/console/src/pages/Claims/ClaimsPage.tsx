import type { ModerationClaim } from '@dorobar/shared/api';
import { useFormatters } from '@dorobar/shared/format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DecisionBar } from '../../components/decisions/DecisionBar';
import { DetailLayout } from '../../components/DetailLayout';
import { MemberRecordRow } from '../../components/MemberRecordRow';
import { TextPanel } from '../../components/Panel';
import { PlaceListRow } from '../../components/place/PlaceListRow';
import { PlaceLinkRow, PlaceListingRows } from '../../components/place/PlaceRows';
import { SplitView } from '../../components/splitView/SplitView';
import { api, liveQueryOptions } from '../../store/api';

export function ClaimsPage() {
  const { formatRelativeTime, joinDetails } = useFormatters();
  const query = api.useListClaimsInfiniteQuery(undefined, liveQueryOptions);
  return (
    <SplitView<ModerationClaim>
      section="claims"
      query={query}
      getId={claim => claim.id}
      renderRow={({ place, claimant, createdAt }) => (
        <PlaceListRow
          place={place}
          subtitle={joinDetails(claimant.displayName, formatRelativeTime(createdAt))}
        />
      )}
      renderDetail={(claim, removeItem) => <ClaimDetail claim={claim} onDecided={removeItem} />}
    />
  );
}

function ClaimDetail({ claim, onDecided }: { claim: ModerationClaim; onDecided: () => void }) {
  const { t } = useTranslation('console');
  const { formatName, formatRelativeTime, joinDetails } = useFormatters();
  const placeName = formatName(claim.place);
  return (
    <DetailLayout
      title={placeName}
      subtitle={joinDetails(
        t('claims.claimedBy', { name: claim.claimant.displayName }),
        formatRelativeTime(claim.createdAt),
      )}
      footer={
        <DecisionBar
          operations={['rejectClaim', 'approveClaim']}
          targetId={claim.id}
          targetName={placeName}
          onDecided={onDecided}
        />
      }
    >
      <TextPanel label={t('claims.note')} tone="accent" text={claim.note} />
      <View>
        <MemberRecordRow member={claim.claimant} />
        <PlaceLinkRow place={claim.place} />
        <PlaceListingRows place={claim.place} />
      </View>
    </DetailLayout>
  );
}
