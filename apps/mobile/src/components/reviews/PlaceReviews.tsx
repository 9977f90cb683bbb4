import { flattenPages, type PlaceDetail } from '@dorobar/shared/api';
import {
  Button,
  Chip,
  ChipStrip,
  Divider,
  EmptyState,
  ErrorState,
} from '@dorobar/shared/components';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faFilter } from '@fortawesome/free-solid-svg-icons/faFilter';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useListPlaceReviewsInfiniteQuery } from '../../store/endpoints/reviews';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedReview } from '../../store/queue/reviewSelectors';
import type { PagedQuery } from '../PagedList';
import { RetryBanner } from '../RetryBanner';
import { NoReviews } from './NoReviews';
import { QueuedReviewRow } from './QueuedReviewRow';
import { RatingOverview } from './RatingOverview';
import { ReviewAuthor } from './ReviewAuthor';
import { ReviewRow } from './ReviewRow';
import { ReviewsSkeleton } from './ReviewsSkeleton';
import { useConflictRedirect } from './useConflictRedirect';
import { WriteReviewButton } from './WriteReviewButton';

const FILTERS = ['newest', 'visited', 'withPhotos', 'lowest'] as const;

interface PlaceReviewsProps {
  place: PlaceDetail;
}

/** The content of the Reviews section of Place, below its heading. */
export function PlaceReviews({ place }: PlaceReviewsProps) {
  const { t } = useTranslation('reviews');
  const user = useCurrentUser();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('newest');
  const query = useListPlaceReviewsInfiniteQuery({ placeId: place.id, filter });
  const queuedReview = useAppSelector(state => selectQueuedReview(state, place.id));
  useConflictRedirect(queuedReview);

  const storedReviews = flattenPages(query.currentData);
  const replacedReview = queuedReview && storedReviews.find(({ userId }) => userId === user?.id);
  const reviews = storedReviews.filter(review => review !== replacedReview);
  const isRated = place.ratingSummary.count > 0;
  const hasRows = reviews.length > 0 || queuedReview !== undefined;

  function renderListState() {
    if (!query.currentData) {
      return query.isError ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <ReviewsSkeleton />
      );
    }
    if (!hasRows && filter !== 'newest') {
      return (
        <EmptyState icon={faFilter} title={t('empty.filteredTitle')}>
          <Button label={t('empty.showAll')} variant="plain" onPress={() => setFilter('newest')} />
        </EmptyState>
      );
    }
    return <ShowMoreFooter query={query} />;
  }

  if (!isRated && !hasRows) {
    return <NoReviews place={place} />;
  }
  return (
    <View>
      {isRated && (
        <View style={styles.header}>
          <RatingOverview summary={place.ratingSummary} />
          {!place.viewer?.isOwner && <WriteReviewButton place={place} style={styles.control} />}
          <ChipStrip>
            {FILTERS.map(value => (
              <Chip
                key={value}
                label={t(`filters.${value}`)}
                isSelected={value === filter}
                onPress={() => setFilter(value)}
              />
            ))}
          </ChipStrip>
        </View>
      )}
      {queuedReview && user && (
        <QueuedReviewRow
          item={queuedReview}
          heading={<ReviewAuthor author={user} />}
          storedPhotos={replacedReview?.photos}
          photoLayout="fullBleed"
        />
      )}
      {reviews.map((review, index) => (
        <Fragment key={review.id}>
          {(index > 0 || queuedReview) && <Divider />}
          <ReviewRow review={review} place={place} />
        </Fragment>
      ))}
      {isRated && renderListState()}
    </View>
  );
}

function ShowMoreFooter({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  const fetchReviews = query.hasNextPage ? query.fetchNextPage : query.refetch;
  if (query.error && !query.isFetching) {
    return <RetryBanner error={query.error} onRetry={fetchReviews} />;
  }
  return (
    query.hasNextPage && (
      <Button
        label={t('actions.showMore')}
        variant="secondary"
        isBusy={query.isFetching}
        onPress={fetchReviews}
        style={styles.control}
      />
    )
  );
}

const styles = StyleSheet.create({
  header: { gap: 8 },
  control: { marginHorizontal: SCREEN_MARGIN, marginTop: 4 },
});
