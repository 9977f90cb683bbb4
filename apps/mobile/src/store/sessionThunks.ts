import type { Session } from '@dorobar/shared/api';
import { api, tagTypes } from './api';
import { selectUser, sessionEnded, sessionRestored, sessionStarted } from './slices/session';
import type { AppThunk } from './types';

/** Needs no network, so a member stays signed in on an offline start. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const token = await services.tokenStorage.readToken();
    const hasUser = selectUser(getState()) !== null;
    // The iOS keychain outlives a reinstall, and a restored backup has the state without the token.
    const isComplete = hasUser === (token !== null);
    if (!isComplete) {
      await dispatch(endSession());
    }
    dispatch(sessionRestored(isComplete ? token : null));
  };
}

export function startSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.tokenStorage.writeToken(session.token);
    dispatch(sessionStarted(session));
    dispatch(api.util.invalidateTags([...tagTypes]));
  };
}

/** Clears the account's token and cached data. Its drafts and queued writes wait for its return. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, offlineCache }) => {
    const deletions = [offlineCache.clear(), services.tokenStorage.deleteToken()];
    dispatch(sessionEnded());
    dispatch(api.util.resetApiState());
    await Promise.all(deletions);
  };
}
