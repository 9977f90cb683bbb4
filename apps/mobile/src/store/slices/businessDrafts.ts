import type { DayDraft } from '@dorobar/shared/hours';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DetailsValues } from '../../components/business/detailsSchema';

export interface RegistrationValues extends DetailsValues {
  hours: DayDraft[];
  photoFileName: string | null;
}

export interface BusinessDraft {
  /** The namespace of the draft's idempotency keys, which therefore survive a restart. */
  id: string;
  values: RegistrationValues;
}

/** The unsubmitted registration of each user ID. */
export const businessDraftsSlice = createSlice({
  name: 'businessDrafts',
  initialState: {} as Record<string, BusinessDraft>,
  reducers: {
    businessDraftSaved(
      drafts,
      { payload }: PayloadAction<{ userId: string; draft: BusinessDraft }>,
    ) {
      drafts[payload.userId] = payload.draft;
    },
    businessDraftDeleted(drafts, { payload: userId }: PayloadAction<string>) {
      delete drafts[userId];
    },
  },
  selectors: {
    selectBusinessDraft: (drafts, userId: string | undefined) =>
      userId ? drafts[userId] : undefined,
  },
});

export const { businessDraftDeleted, businessDraftSaved } = businessDraftsSlice.actions;
export const { selectBusinessDraft } = businessDraftsSlice.selectors;
