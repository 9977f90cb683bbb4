import { isApiError, type Neighborhood, type Place, type Review } from '@dorobar/shared/api';
import { skipToken } from '@reduxjs/toolkit/query';
import { useGetPlaceQuery } from '../../store/endpoints/places';
import { useGetReviewQuery } from '../../store/endpoints/reviews';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedReview } from '../../store/queue/reviewSelectors';
import type { QueueItem, ReviewWrite } from '../../store/queue/types';
import { selectOwnListedReview } from '../../store/reviewCache';

/** A place and what the member has already written about it. */
export interface ReviewTarget {
  place: Place & { neighborhood?: Neighborhood };
  storedReview?: Review;
  queuedReview?: QueueItem<ReviewWrite>;
}

interface ReviewTargetQuery {
  /** Absent until it is known whether the member has a review to edit. */
  target?: ReviewTarget;
  error: unknown;
  refetch: () => void;
}

export function useReviewTarget(placeId: string): ReviewTargetQuery {
  const placeQuery = useGetPlaceQuery(placeId, { refetchOnMountOrArgChange: true });
  const viewer = placeQuery.currentData?.viewer;
  // Offline, these two stand in for a place that is not cached.
  const queuedReview = useAppSelector(state => selectQueuedReview(state, placeId));
  const listedReview = useAppSelector(state => selectOwnListedReview(state, placeId));
  const place = placeQuery.currentData ?? queuedReview?.write.place ?? listedReview?.place;

  const reviewId = viewer?.reviewId ?? queuedReview?.error?.reviewId ?? listedReview?.id;
  const reviewQuery = useGetReviewQuery(reviewId ?? skipToken);
  const isDeleted = isApiError(reviewQuery.error) && reviewQuery.error.status === 404;
  const storedReview = isDeleted ? undefined : (reviewQuery.currentData ?? listedReview);

  // A place that was loaded before sign-in has no viewer.
  const isViewerPending = !viewer && placeQuery.isFetching;
  const isReviewPending = reviewId !== undefined && !storedReview && !isDeleted;
  const isReady = place && !isViewerPending && !isReviewPending;
  const blockingQuery = isReviewPending ? reviewQuery : placeQuery;
  return {
    target: isReady ? { place, storedReview, queuedReview } : undefined,
    error: blockingQuery.isFetching ? undefined : blockingQuery.error,
    refetch: blockingQuery.refetch,
  };
}
