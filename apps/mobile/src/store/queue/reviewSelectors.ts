import { selectReviewDraft, type ReviewDraftKey } from '../slices/reviewDrafts';
import type { RootState } from '../types';
import { selectQueuedReviews } from './selectors';
import { selectTransferProgress } from './transferSlice';
import type { QueueItem } from './types';

/** A place has at most one, because submitting again replaces it. */
export function selectQueuedReview(state: RootState, placeId: string) {
  return selectQueuedReviews(state).find(({ write }) => write.place.id === placeId);
}

/** The photo files of a place's queued review, then those of its draft. */
export function selectUnsentFileNames(state: RootState, draftKey: ReviewDraftKey) {
  return [
    ...(selectQueuedReview(state, draftKey.placeId)?.write.photoFileNames ?? []),
    ...(selectReviewDraft(state, draftKey)?.photoFileNames ?? []),
  ];
}

export function selectIsSending(state: RootState, item: QueueItem | undefined) {
  return item !== undefined && selectTransferProgress(state, item.id) !== undefined;
}
