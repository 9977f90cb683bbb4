import type { ApiError, Place } from '@dorobar/shared/api';

export interface ReviewWrite {
  kind: 'review';
  place: Place;
  /** Set when the write edits an existing review. */
  reviewId?: string;
  rating: number;
  text: string;
  /** Each becomes a PhotoWrite once the review is stored. */
  photoFileNames: string[];
}

export interface PhotoWrite {
  kind: 'photo';
  placeId: string;
  /** Absent for the owner's photo of the business. */
  reviewId?: string;
  fileName: string;
}

export interface MessageWrite {
  kind: 'message';
  place: Place;
  /** Absent when the member's thread with the place is not known yet. */
  threadId?: string;
  body: string;
}

export type QueuedWrite = ReviewWrite | PhotoWrite | MessageWrite;

export interface QueueItem<Write extends QueuedWrite = QueuedWrite> {
  /** Also the Idempotency-Key. */
  id: string;
  userId: string;
  write: Write;
  createdAt: string;
  /** Attempts that ended in a temporary failure while the device was online. */
  attemptCount: number;
  /** Set once the item has failed. It then waits for the user, and later items proceed. */
  error?: ApiError;
}
