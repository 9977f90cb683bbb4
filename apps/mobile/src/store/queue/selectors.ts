import { createSelector } from '@reduxjs/toolkit';
import { selectIsOnline } from '../slices/connectivity';
import { selectToken, selectUserId } from '../slices/session';
import type { RootState } from '../types';
import type { QueuedWrite, QueueItem } from './types';

/** The signed-in member's items, oldest first. */
export const selectOwnItems = createSelector(
  [(state: RootState) => state.queue, selectUserId],
  (items, userId) => items.filter(item => item.userId === userId),
);

function createKindSelector<Kind extends QueuedWrite['kind']>(kind: Kind) {
  type Item = QueueItem<Extract<QueuedWrite, { kind: Kind }>>;
  return createSelector(selectOwnItems, items =>
    items.filter((item): item is Item => item.write.kind === kind),
  );
}

export const selectQueuedReviews = createKindSelector('review');
export const selectQueuedPhotos = createKindSelector('photo');
export const selectQueuedMessages = createKindSelector('message');

/** The item to send now, if the device is online and a member is signed in. */
export function selectNextItem(state: RootState): QueueItem | undefined {
  const canSend = selectIsOnline(state) && selectToken(state) !== null;
  return canSend ? selectOwnItems(state).find(item => !item.error) : undefined;
}
