import type { ReviewInput } from '@dorobar/shared/api';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ReviewDraftKey {
  userId: string;
  placeId: string;
}

export interface ReviewDraft {
  /** Absent until the rating or the text is changed. */
  input?: ReviewInput;
  /** Files that belong to the draft alone, never to a queue item. */
  photoFileNames: string[];
}

/** Drafts by user ID, then by place ID. */
type ReviewDrafts = Record<string, Record<string, ReviewDraft>>;
type DraftAction<Payload = unknown> = PayloadAction<ReviewDraftKey & Payload>;

function getOrCreateDraft(drafts: ReviewDrafts, { userId, placeId }: ReviewDraftKey) {
  const userDrafts = (drafts[userId] ??= {});
  return (userDrafts[placeId] ??= { photoFileNames: [] });
}

export const reviewDraftsSlice = createSlice({
  name: 'reviewDrafts',
  initialState: {} as ReviewDrafts,
  reducers: {
    draftInputChanged(drafts, { payload }: DraftAction<{ input: ReviewInput }>) {
      getOrCreateDraft(drafts, payload).input = payload.input;
    },
    draftPhotosAdded(drafts, { payload }: DraftAction<{ fileNames: string[] }>) {
      payload.fileNames.forEach(name =>
        getOrCreateDraft(drafts, payload).photoFileNames.push(name),
      );
    },
    draftPhotoRemoved(drafts, { payload }: DraftAction<{ fileName: string }>) {
      const draft = getOrCreateDraft(drafts, payload);
      draft.photoFileNames = draft.photoFileNames.filter(name => name !== payload.fileName);
    },
    draftRemoved(drafts, { payload }: DraftAction) {
      delete drafts[payload.userId]?.[payload.placeId];
    },
  },
  selectors: {
    selectReviewDraft: (drafts, { userId, placeId }: ReviewDraftKey) => drafts[userId]?.[placeId],
  },
});

export const { draftInputChanged, draftPhotosAdded, draftPhotoRemoved, draftRemoved } =
  reviewDraftsSlice.actions;
export const { selectReviewDraft } = reviewDraftsSlice.selectors;
