import type { Thread } from '@dorobar/shared/api';
import { api } from '../api';
import { selectUserId } from '../slices/session';
import type { AppThunk } from '../types';
import { itemRemoved } from './queueSlice';
import type { MessageWrite, QueueItem } from './types';

export function sendMessage({
  id,
  userId,
  write,
}: QueueItem<MessageWrite>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { httpClient }) => {
    const threadId =
      write.threadId ??
      (await httpClient.post<Thread>('/threads', { placeId: write.place.id })).data.id;
    if (selectUserId(getState()) !== userId) {
      return; // The account changed during the first request; the item waits for its own.
    }
    await httpClient.post(
      `/threads/${threadId}/messages`,
      { body: write.body },
      { headers: { 'Idempotency-Key': id } },
    );
    dispatch(itemRemoved({ id }));
    dispatch(api.util.invalidateTags(['Threads', 'Messages']));
  };
}
