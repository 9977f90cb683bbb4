import type { NewReviewInput, Review, ReviewInput } from '@dorobar/shared/api';
import {
  cacheEditedReview,
  cacheNewReview,
  refetchContributions,
  waitForRunningQueries,
} from '../reviewCache';
import { REVIEW_POINTS } from '../reviewRules';
import { selectUserId } from '../slices/session';
import { toastShown } from '../slices/toast';
import type { AppThunk } from '../types';
import { itemRemoved } from './queueSlice';
import { createQueueItem } from './queueThunks';
import type { QueueItem, ReviewWrite } from './types';

export function sendReview({ id, userId, write }: QueueItem<ReviewWrite>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { httpClient }) => {
    const placeId = write.place.id;
    const input: ReviewInput = { rating: write.rating, text: write.text };
    const options = { headers: { 'Idempotency-Key': id } };
    const { data: review } = write.reviewId
      ? await httpClient.put<Review>(`/reviews/${write.reviewId}`, input, options)
      : await httpClient.post<Review>(
          '/reviews',
          { ...input, placeId } satisfies NewReviewInput,
          options,
        );
    // A list that was requested before the write would overwrite the review in the cache.
    await dispatch(waitForRunningQueries());

    // Photos can be removed from the item during the request.
    const currentWrite = getState().queue.find(item => item.id === id)?.write;
    const fileNames = currentWrite?.kind === 'review' ? currentWrite.photoFileNames : [];
    const followUps = fileNames.map(fileName =>
      createQueueItem(userId, { kind: 'photo', placeId, reviewId: review.id, fileName }),
    );
    if (selectUserId(getState()) === userId) {
      dispatch(showStoredReview(write, review));
    }
    dispatch(itemRemoved({ id, followUps }));
    await dispatch(refetchContributions());
  };
}

function showStoredReview({ reviewId, place }: ReviewWrite, review: Review): AppThunk {
  return (dispatch, _getState, { i18n }) => {
    if (reviewId) {
      dispatch(cacheEditedReview(review));
      dispatch(toastShown({ kind: 'success', message: i18n.t('reviews:queue.updated') }));
    } else {
      const message = i18n.t('reviews:queue.posted');
      dispatch(cacheNewReview({ ...review, place }));
      dispatch(toastShown({ kind: 'success', message, awardedPoints: REVIEW_POINTS }));
    }
  };
}
