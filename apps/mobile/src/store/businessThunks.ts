import { businessDraftDeleted, selectBusinessDraft } from './slices/businessDrafts';
import type { AppThunk } from './types';

/** Deletes a user's registration draft and its photo file. */
export function discardBusinessDraft(userId: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const fileName = selectBusinessDraft(getState(), userId)?.values.photoFileName;
    dispatch(businessDraftDeleted(userId));
    if (fileName) {
      void services.photos.deletePhoto(fileName);
    }
  };
}
