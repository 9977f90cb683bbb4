import type { ApiError } from '@dorobar/shared/api';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { QueueItem } from './types';

function updateItem(
  items: QueueItem[],
  id: string,
  update: (item: QueueItem) => Partial<QueueItem>,
) {
  const item = items.find(candidate => candidate.id === id);
  if (item) {
    Object.assign(item, update(item));
  }
}

/** The writes of every account that used this device, oldest first. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: [] as QueueItem[],
  reducers: {
    itemAdded(items, action: PayloadAction<QueueItem>) {
      items.push(action.payload);
    },
    /** Removes an item and puts its follow-up items at the same index, in one stored change. */
    itemRemoved(items, { payload }: PayloadAction<{ id: string; followUps?: QueueItem[] }>) {
      return items.flatMap(item => (item.id === payload.id ? (payload.followUps ?? []) : [item]));
    },
    attemptCounted(items, { payload: id }: PayloadAction<string>) {
      updateItem(items, id, item => ({ attemptCount: item.attemptCount + 1 }));
    },
    itemFailed(items, { payload }: PayloadAction<{ id: string; error: ApiError }>) {
      updateItem(items, payload.id, () => ({ error: payload.error }));
    },
    itemRetried(items, { payload: id }: PayloadAction<string>) {
      updateItem(items, id, () => ({ error: undefined, attemptCount: 0 }));
    },
  },
});

export const { itemAdded, itemRemoved, attemptCounted, itemFailed, itemRetried } =
  queueSlice.actions;
