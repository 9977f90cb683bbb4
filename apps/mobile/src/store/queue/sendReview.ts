import type { NewReviewInput, Review, ReviewInput } from '@dorobar/shared/api';
import { api, contributionTags } from '../api';
import type { AppThunk } from '../types';
import { itemRemoved } from './queueSlice';
import { createQueueItem } from './queueThunks';
import type { QueueItem, ReviewWrite } from './types';

export function sendReview({ id, userId, write }: QueueItem<ReviewWrite>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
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

    const followUps = write.photoFileNames.map(fileName =>
      createQueueItem(userId, { kind: 'photo', placeId, reviewId: review.id, fileName }),
    );
    dispatch(itemRemoved({ id, followUps }));
    dispatch(api.util.invalidateTags([...contributionTags]));
  };
}
