import { UPLOAD_OPTIONS, type Photo } from '@dorobar/shared/api';
import { cacheReviewPhoto, refetchContributions } from '../reviewCache';
import { PHOTO_POINTS } from '../reviewRules';
import { selectUserId } from '../slices/session';
import { selectToast, toastShown } from '../slices/toast';
import type { AppThunk } from '../types';
import { discardItem } from './queueThunks';
import { transferChanged } from './transferSlice';
import type { PhotoWrite, QueueItem } from './types';

export function sendPhoto(item: QueueItem<PhotoWrite>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { httpClient, services }) => {
    const { placeId, reviewId, fileName } = item.write;
    const form = new FormData();
    form.append('placeId', placeId);
    if (reviewId) {
      form.append('reviewId', reviewId);
    }
    services.photos.appendToForm(form, fileName);

    const { data: photo } = await httpClient.post<Photo>('/photos', form, {
      ...UPLOAD_OPTIONS,
      headers: { ...UPLOAD_OPTIONS.headers, 'Idempotency-Key': item.id },
      onUploadProgress: ({ progress = 0 }) =>
        dispatch(transferChanged({ itemId: item.id, progress })),
    });
    if (reviewId && selectUserId(getState()) === item.userId) {
      dispatch(cacheReviewPhoto(reviewId, photo));
      dispatch(showPhotoPoints());
    }
    dispatch(discardItem(item));
    await dispatch(refetchContributions());
  };
}

/** Adds the points to the toast of the review or of the previous photo while that is visible. */
function showPhotoPoints(): AppThunk {
  return (dispatch, getState, { i18n }) => {
    const photoMessage = i18n.t('reviews:queue.photoAdded');
    const toast = selectToast(getState());
    const isCumulative =
      toast?.message === photoMessage || toast?.message === i18n.t('reviews:queue.posted');
    const { message = photoMessage, awardedPoints = 0 } = isCumulative ? toast : {};
    dispatch(toastShown({ kind: 'success', message, awardedPoints: awardedPoints + PHOTO_POINTS }));
  };
}
