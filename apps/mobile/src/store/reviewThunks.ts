import type { Review } from '@dorobar/shared/api';
import { reviewsApi } from './endpoints/reviews';
import { itemRemoved } from './queue/queueSlice';
import { discardItem, enqueueWrite } from './queue/queueThunks';
import { selectQueuedReview, selectUnsentFileNames } from './queue/reviewSelectors';
import { selectQueuedPhotos, selectQueuedReviews } from './queue/selectors';
import type { ReviewWrite } from './queue/types';
import { selectIsOnline } from './slices/connectivity';
import {
  draftPhotoRemoved,
  draftRemoved,
  selectReviewDraft,
  type ReviewDraftKey,
} from './slices/reviewDrafts';
import { toastShown } from './slices/toast';
import type { AppThunk } from './types';

/**
 * Moves the draft to the queue. An unsent review of the same place hands over its photos and is
 * replaced by a new item, since its idempotency key may already stand for the old text.
 */
export function submitReview(
  draftKey: ReviewDraftKey,
  write: Omit<ReviewWrite, 'kind' | 'photoFileNames'>,
): AppThunk {
  return (dispatch, getState, { i18n }) => {
    const queuedReview = selectQueuedReview(getState(), draftKey.placeId);
    const photoFileNames = selectUnsentFileNames(getState(), draftKey);
    if (queuedReview) {
      dispatch(itemRemoved({ id: queuedReview.id }));
    }
    dispatch(enqueueWrite({ ...write, kind: 'review', photoFileNames }));
    dispatch(draftRemoved(draftKey));
    if (!selectIsOnline(getState())) {
      dispatch(toastShown({ kind: 'info', message: i18n.t('reviews:queue.queuedToast') }));
    }
  };
}

/** Deletes a draft and its photo files. */
export function discardDraft(draftKey: ReviewDraftKey): AppThunk {
  return (dispatch, getState, { services }) => {
    const draft = selectReviewDraft(getState(), draftKey);
    dispatch(draftRemoved(draftKey));
    draft?.photoFileNames.forEach(fileName => void services.photos.deletePhoto(fileName));
  };
}

export function discardReviewDrafts(userId: string): AppThunk {
  return (dispatch, getState) =>
    Object.keys(getState().reviewDrafts[userId] ?? {}).forEach(placeId =>
      dispatch(discardDraft({ userId, placeId })),
    );
}

/** Deletes a photo file and removes it from the queued review or the draft that holds it. */
export function removeLocalPhoto(draftKey: ReviewDraftKey, fileName: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const item = selectQueuedReview(getState(), draftKey.placeId);
    if (item?.write.photoFileNames.includes(fileName)) {
      const photoFileNames = item.write.photoFileNames.filter(name => name !== fileName);
      const replacement = { ...item, write: { ...item.write, photoFileNames } };
      dispatch(itemRemoved({ id: item.id, followUps: [replacement] }));
    } else {
      dispatch(draftPhotoRemoved({ ...draftKey, fileName }));
    }
    void services.photos.deletePhoto(fileName);
  };
}

/** Deletes a stored review, then its draft and its unsent edit and photos. */
export function deleteReview({ id, userId, placeId }: Review): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(reviewsApi.endpoints.deleteReview.initiate(id)).unwrap();
    [...selectQueuedReviews(getState()), ...selectQueuedPhotos(getState())]
      .filter(({ write }) => write.reviewId === id)
      .forEach(item => dispatch(discardItem(item)));
    dispatch(discardDraft({ userId, placeId }));
  };
}
