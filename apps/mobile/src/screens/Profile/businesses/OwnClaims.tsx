import { flattenPages, type Claim } from '@dorobar/shared/api';
import { Badge, Button, Divider } from '@dorobar/shared/components';
import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ModerationNotice } from '../../../components/business/StatusNotice';
import type { PagedQuery } from '../../../components/PagedList';
import { RetryBanner } from '../../../components/RetryBanner';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import { StatusRow } from './StatusRow';

interface OwnClaimsProps {
  query: PagedQuery<Claim>;
  /** False while the enclosing list shows its own error. */
  showsError: boolean;
}

export function OwnClaims({ query, showsError }: OwnClaimsProps) {
  const { t } = useTranslation(['business', 'common']);

  return (
    <>
      {flattenPages(query.currentData).map(claim => (
        <OwnClaimRow key={claim.id} claim={claim} />
      ))}
      {query.hasNextPage && (
        <Button
          label={t('common:actions.showMore')}
          variant="plain"
          isCompact
          isBusy={query.isFetching}
          onPress={query.fetchNextPage}
        />
      )}
      {showsError && query.error !== undefined && (
        <RetryBanner
          error={t('list.claimsFailed')}
          isBusy={query.isFetching}
          onRetry={query.refetch}
        />
      )}
    </>
  );
}

const OwnClaimRow = memo(function OwnClaimRow({ claim }: { claim: Claim }) {
  const { t } = useTranslation('business');
  const openPlace = useOpenPlace();
  const isRejected = claim.status === 'rejected';

  return (
    <>
      <StatusRow
        place={claim.place}
        badge={
          isRejected ? (
            <Badge label={t('list.claimRejected')} tone="danger" icon={faCircleXmark} />
          ) : (
            <Badge label={t('list.claimPending')} tone="warning" icon={faClock} />
          )
        }
        onPress={() => openPlace(claim.place)}
      >
        {isRejected && (
          <ModerationNotice
            message={t(claim.place.ownerId ? 'claim.ownedMessage' : 'list.claimAgain')}
            reason={claim.statusReason}
          />
        )}
      </StatusRow>
      <Divider />
    </>
  );
});
