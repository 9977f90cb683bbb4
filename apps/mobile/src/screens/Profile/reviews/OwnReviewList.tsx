import { flattenPages, type ReviewDetail } from '@dorobar/shared/api';
import { EmptyState } from '@dorobar/shared/components';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExploreButton } from '../../../components/ExploreButton';
import { PagedList } from '../../../components/PagedList';
import { QueuedReviewRow } from '../../../components/reviews/QueuedReviewRow';
import { ReviewsSkeleton } from '../../../components/reviews/ReviewsSkeleton';
import { useListOwnReviewsInfiniteQuery } from '../../../store/endpoints/reviews';
import { useAppSelector } from '../../../store/hooks';
import { selectQueuedReviews } from '../../../store/queue/selectors';
import type { QueueItem, ReviewWrite } from '../../../store/queue/types';
import { REVIEW_POINTS } from '../../../store/reviewRules';
import { OwnReviewRow, RemovedReviewRow } from './OwnReviewRow';
import { PlaceLink } from './PlaceLink';

type QueuedRow = QueueItem<ReviewWrite> & { replacedReview?: ReviewDetail };
type Row = ReviewDetail | QueuedRow;

interface OwnReviewListProps {
  header: ReactElement;
}

/** The My reviews section of Profile. */
export function OwnReviewList({ header }: OwnReviewListProps) {
  const { t } = useTranslation('reviews');
  const query = useListOwnReviewsInfiniteQuery();
  const queuedReviews = useAppSelector(selectQueuedReviews);
  const storedData = query.currentData;
  const currentData = useMemo(
    () =>
      queuedReviews.length > 0
        ? {
            pages: [
              { items: mergeRows(queuedReviews, flattenPages(storedData)), nextCursor: null },
            ],
          }
        : storedData,
    [queuedReviews, storedData],
  );

  return (
    <PagedList<Row>
      query={{ ...query, currentData }}
      keyExtractor={row => row.id}
      getItemType={row => ('write' in row ? 'queued' : row.status)}
      renderItem={renderRow}
      ListHeaderComponent={header}
      skeleton={<ReviewsSkeleton />}
      emptyState={
        <EmptyState
          icon={faStar}
          title={t('empty.ownTitle')}
          message={t('empty.ownMessage', { points: REVIEW_POINTS })}
        >
          <ExploreButton />
        </EmptyState>
      }
    />
  );
}

/** Lists the queued reviews first, newest first, each instead of the stored review of its place. */
function mergeRows(queuedReviews: QueueItem<ReviewWrite>[], storedReviews: ReviewDetail[]): Row[] {
  const queuedRows = queuedReviews.map(item => ({
    ...item,
    replacedReview: storedReviews.find(({ placeId }) => placeId === item.write.place.id),
  }));
  return [
    ...queuedRows.reverse(),
    ...storedReviews.filter(review => !queuedRows.some(row => row.replacedReview === review)),
  ];
}

function renderRow({ item: row }: { item: Row }) {
  if ('write' in row) {
    return (
      <QueuedReviewRow
        item={row}
        heading={<PlaceLink place={row.write.place} />}
        storedPhotos={row.replacedReview?.photos}
        photoLayout="wrapped"
      />
    );
  }
  return row.status === 'removed' ? (
    <RemovedReviewRow review={row} />
  ) : (
    <OwnReviewRow review={row} />
  );
}
