import type { Message, MessageInput, Thread } from '@dorobar/shared/api';
import { threadsApi } from '../endpoints/threads';
import { receiveMessage } from '../liveUpdateThunks';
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
    const isAuthorSignedIn = () => selectUserId(getState()) === userId;
    let { threadId } = write;
    if (!threadId) {
      const placeId = write.place.id;
      const { data: thread } = await httpClient.post<Thread>('/threads', { placeId });
      if (!isAuthorSignedIn()) {
        return; // The account changed during the request; the item waits for its own.
      }
      // An open conversation needs its thread's ID to show the stored message.
      const entry = { endpointName: 'openThread', arg: placeId, value: thread } as const;
      dispatch(threadsApi.util.upsertQueryEntries([entry]));
      threadId = thread.id;
    }

    const { data: message } = await httpClient.post<Message>(
      `/threads/${threadId}/messages`,
      { body: write.body } satisfies MessageInput,
      { headers: { 'Idempotency-Key': id } },
    );
    if (isAuthorSignedIn()) {
      dispatch(receiveMessage(message));
    }
    dispatch(itemRemoved({ id }));
  };
}
