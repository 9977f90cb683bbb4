import type { Message, Notification, ServerEvent, UserInput } from '@dorobar/shared/api';
import { api, contributionTags } from './api';
import { inboxTags, threadsApi } from './endpoints/threads';
import { itemRemoved } from './queue/queueSlice';
import { messageStored, selectVisibleThreadId } from './slices/conversations';
import type { AppThunk } from './types';

const tagsByNotificationKind = {
  message: inboxTags,
  review: contributionTags,
  reply: ['Feed', 'Reviews'],
  moderation: [...contributionTags, 'SavedPlaces', 'Threads'],
} as const;

export function handleServerEvent({ type, message, threadId }: ServerEvent): AppThunk {
  return (dispatch, _getState, { services }) => {
    if (type === 'ready') {
      // The server does not repeat the message events that the socket missed.
      dispatch(api.util.invalidateTags([...inboxTags, 'Threads', 'Messages']));
    } else if (type === 'message' && message) {
      dispatch(receiveMessage(message));
    } else if (type === 'threadRead' && threadId) {
      dispatch(api.util.invalidateTags([...inboxTags]));
      void services.push.dismissThread(threadId);
    }
  };
}

/** Shows a stored message, in place of its queue item when it has one. Safe to repeat. */
export function receiveMessage(message: Message): AppThunk {
  return dispatch => {
    const { threadId, idempotencyKey } = message;
    dispatch(messageStored(message));
    if (idempotencyKey) {
      dispatch(itemRemoved({ id: idempotencyKey }));
    }
    dispatch(api.util.invalidateTags([...inboxTags, { type: 'Messages', id: threadId }]));
    // Fetches a thread that is not open too, which makes the message readable offline.
    const options = { subscribe: false, forceRefetch: true };
    void dispatch(threadsApi.endpoints.listMessages.initiate(threadId, options));
  };
}

export function handleNotification(notification: Notification): AppThunk {
  return (dispatch, getState, { services }) => {
    if (notification.threadId !== selectVisibleThreadId(getState())) {
      void services.push.show(notification);
    }
    dispatch(api.util.invalidateTags([...tagsByNotificationKind[notification.kind]]));
  };
}

export function registerPushToken(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { httpClient, services }) => {
    const input: UserInput = { pushToken: await services.push.register() };
    await httpClient.patch('/me', input);
  };
}
