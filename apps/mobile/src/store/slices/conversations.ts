import { flattenPages, type Message } from '@dorobar/shared/api';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { threadsApi } from '../endpoints/threads';
import { sessionEnded } from './session';

interface ConversationsState {
  /**
   * Messages from the socket or from a send's response that no fetched page holds yet. They are
   * kept outside the query cache, where the response of an earlier request would overwrite them.
   */
  liveMessages: Message[];
  /** The thread on screen while the app is in the foreground. */
  visibleThreadId: string | null;
}

const initialState: ConversationsState = { liveMessages: [], visibleThreadId: null };

export const conversationsSlice = createSlice({
  name: 'conversations',
  initialState,
  reducers: {
    messageStored(state, { payload: message }: PayloadAction<Message>) {
      if (!state.liveMessages.some(({ id }) => id === message.id)) {
        state.liveMessages.push(message);
      }
    },
    visibleThreadChanged(state, action: PayloadAction<string | null>) {
      state.visibleThreadId = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addMatcher(threadsApi.endpoints.listMessages.matchFulfilled, (state, { payload }) => {
        const [newest] = flattenPages(payload);
        state.liveMessages = state.liveMessages.filter(message => !isFetched(message, newest));
      }),
  selectors: {
    selectLiveMessages: state => state.liveMessages,
    selectVisibleThreadId: state => state.visibleThreadId,
  },
});

/** True when the pages that start at newest hold message, or will once older ones are loaded. */
export function isFetched(message: Message, newest: Message | undefined): boolean {
  return (
    message.threadId === newest?.threadId &&
    (message.id === newest.id || Date.parse(message.createdAt) < Date.parse(newest.createdAt))
  );
}

export const { messageStored, visibleThreadChanged } = conversationsSlice.actions;
export const { selectLiveMessages, selectVisibleThreadId } = conversationsSlice.selectors;
