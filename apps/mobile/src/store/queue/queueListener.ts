import { toApiError, type ApiError } from '@dorobar/shared/api';
import { isAxiosError } from 'axios';
import { selectIsOnline } from '../slices/connectivity';
import type { AppThunk, StartListening } from '../types';
import { attemptCounted, itemFailed } from './queueSlice';
import { selectNextItem } from './selectors';
import { sendMessage } from './sendMessage';
import { sendPhoto } from './sendPhoto';
import { sendReview } from './sendReview';
import { transferChanged } from './transferSlice';
import type { QueueItem } from './types';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;
const MAX_PHOTO_RETRIES = 3;

/** Sends the signed-in member's items one at a time, in order, whenever the device is online. */
export function listenForQueuedWrites(startListening: StartListening) {
  let isRunning = false;
  startListening({
    predicate: (_action, state) => !isRunning && selectNextItem(state) !== undefined,
    effect: async (_action, { condition, dispatch, getState, pause }) => {
      isRunning = true;
      for (let item = selectNextItem(getState()); item; item = selectNextItem(getState())) {
        const { id } = item;
        const retryDelayMs = await pause(dispatch(attemptItem(item)));
        if (retryDelayMs > 0 && selectNextItem(getState())?.id === id) {
          // Going offline ends the wait, so the item is sent as soon as the connection returns.
          await condition((_nextAction, state) => selectNextItem(state)?.id !== id, retryDelayMs);
        }
      }
      isRunning = false;
    },
  });
}

/** Sends an item once. Returns the delay before its next attempt, or 0 when it needs none. */
function attemptItem(item: QueueItem): AppThunk<Promise<number>> {
  return async dispatch => {
    dispatch(transferChanged({ itemId: item.id, progress: 0 }));
    try {
      await dispatch(sendItem(item));
      return 0;
    } catch (cause) {
      // An error raised on the device, such as a missing file, fails the item like a refusal.
      return dispatch(
        handleFailure(item, isAxiosError(cause) ? toApiError(cause) : { status: 400 }),
      );
    } finally {
      dispatch(transferChanged(null));
    }
  };
}

/** Each sender removes its item once the server has stored the write. */
function sendItem({ write, ...item }: QueueItem): AppThunk<Promise<void>> {
  switch (write.kind) {
    case 'review':
      return sendReview({ ...item, write });
    case 'photo':
      return sendPhoto({ ...item, write });
    case 'message':
      return sendMessage({ ...item, write });
  }
}

function handleFailure({ id, write, attemptCount }: QueueItem, error: ApiError): AppThunk<number> {
  return (dispatch, getState) => {
    // The item waits, uncounted, for the account to sign in again or for the connection to return.
    if (error.status === 401 || (error.status === 0 && !selectIsOnline(getState()))) {
      return FIRST_RETRY_DELAY_MS;
    }
    if (!isTemporary(error) || (write.kind === 'photo' && attemptCount >= MAX_PHOTO_RETRIES)) {
      dispatch(itemFailed({ id, error }));
      return 0;
    }
    dispatch(attemptCounted(id));
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
    return Math.max(backoffMs, (error.retryAfterSeconds ?? 0) * 1000);
  };
}

function isTemporary({ status }: ApiError) {
  return status === 0 || status === 408 || status === 429 || status >= 500;
}
