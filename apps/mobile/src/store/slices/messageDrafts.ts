import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface MessageDraftKey {
  userId: string;
  /** The place's ID for a member, whose thread may not exist yet, and the thread's ID for an owner. */
  conversationId: string;
}

export const messageDraftsSlice = createSlice({
  name: 'messageDrafts',
  initialState: {} as Record<string, Record<string, string>>,
  reducers: {
    messageDraftChanged(state, { payload }: PayloadAction<MessageDraftKey & { text: string }>) {
      const drafts = (state[payload.userId] ??= {});
      if (payload.text) {
        drafts[payload.conversationId] = payload.text;
      } else {
        delete drafts[payload.conversationId];
      }
    },
    messageDraftAppended(state, { payload }: PayloadAction<MessageDraftKey & { text: string }>) {
      const drafts = (state[payload.userId] ??= {});
      const draft = drafts[payload.conversationId];
      drafts[payload.conversationId] = draft ? `${draft}\n${payload.text}` : payload.text;
    },
    messageDraftsDeleted(state, { payload: userId }: PayloadAction<string>) {
      delete state[userId];
    },
  },
  selectors: {
    selectMessageDraft: (state, { userId, conversationId }: MessageDraftKey) =>
      state[userId]?.[conversationId] ?? '',
  },
});

export const { messageDraftAppended, messageDraftChanged, messageDraftsDeleted } =
  messageDraftsSlice.actions;
export const { selectMessageDraft } = messageDraftsSlice.selectors;
