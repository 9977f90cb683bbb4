import type { RootState } from '../types';
import { selectQueuedReviews } from './selectors';
import { selectTransferProgress } from './transferSlice';
import type { QueueItem } from './types';

/** A place has at most one, because submitting again replaces it. */
export function selectQueuedReview(state: RootState, placeId: string) {
  return selectQueuedReviews(state).find(({ write }) => write.place.id === placeId);
}

export function selectIsSending(state: RootState, item: QueueItem | undefined) {
  return item !== undefined && selectTransferProgress(state, item.id) !== undefined;
}
