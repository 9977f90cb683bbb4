import { v4 as generateUuid } from 'uuid';
import { selectUserId } from '../slices/session';
import type { AppThunk } from '../types';
import { itemAdded, itemRemoved } from './queueSlice';
import type { QueuedWrite, QueueItem } from './types';

export function createQueueItem(userId: string, write: QueuedWrite): QueueItem {
  return {
    id: generateUuid(),
    userId,
    write,
    createdAt: new Date().toISOString(),
    attemptCount: 0,
  };
}

/** Queues a write of the signed-in member. This is the only write path, online too. */
export function enqueueWrite(write: QueuedWrite): AppThunk {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId) {
      throw new Error(`enqueueWrite requires a session (write.kind: ${write.kind})`);
    }
    dispatch(itemAdded(createQueueItem(userId, write)));
  };
}

/** Deletes an item and its photo files. */
export function discardItem({ id, write }: QueueItem): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(itemRemoved({ id }));
    listFileNames(write).forEach(fileName => void services.photos.deletePhoto(fileName));
  };
}

function listFileNames(write: QueuedWrite): string[] {
  switch (write.kind) {
    case 'review':
      return write.photoFileNames;
    case 'photo':
      return [write.fileName];
    case 'message':
      return [];
  }
}
