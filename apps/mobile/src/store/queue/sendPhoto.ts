import { UPLOAD_OPTIONS } from '@dorobar/shared/api';
import { api, contributionTags } from '../api';
import type { AppThunk } from '../types';
import { discardItem } from './queueThunks';
import { transferChanged } from './transferSlice';
import type { PhotoWrite, QueueItem } from './types';

export function sendPhoto(item: QueueItem<PhotoWrite>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient, services }) => {
    const { placeId, reviewId, fileName } = item.write;
    const form = new FormData();
    form.append('placeId', placeId);
    if (reviewId) {
      form.append('reviewId', reviewId);
    }
    services.photos.appendToForm(form, fileName);

    await httpClient.post('/photos', form, {
      ...UPLOAD_OPTIONS,
      headers: { ...UPLOAD_OPTIONS.headers, 'Idempotency-Key': item.id },
      onUploadProgress: ({ progress = 0 }) =>
        dispatch(transferChanged({ itemId: item.id, progress })),
    });
    dispatch(discardItem(item));
    dispatch(api.util.invalidateTags([...contributionTags]));
  };
}
