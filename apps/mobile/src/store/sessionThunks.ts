import { toApiError, type Session } from '@dorobar/shared/api';
import { api, tagTypes } from './api';
import { discardBusinessDraft } from './businessThunks';
import { discardItem } from './queue/queueThunks';
import { discardReviewDrafts } from './reviewThunks';
import { messageDraftsDeleted } from './slices/messageDrafts';
import {
  selectUser,
  sessionEnded,
  sessionPaused,
  sessionRestored,
  sessionStarted,
} from './slices/session';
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

/**
 * Does not wait for the server, so it works offline, and the socket is closed before the server
 * reports the revoked session on it.
 */
export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { httpClient }) => {
    httpClient.post('/auth/signout').catch(() => undefined);
    return dispatch(endSession());
  };
}

/** Deletes the account and its data on this device. Rejects with an ApiError and keeps both on failure. */
export function deleteAccount(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { httpClient, services }) => {
    const deletion = httpClient.delete('/me');
    // The server revokes the session before it responds, which would read as an expired session.
    dispatch(sessionPaused());
    try {
      await deletion;
    } catch (error) {
      // The keychain has no token if the member signed out in the meantime.
      dispatch(sessionRestored(await services.tokenStorage.readToken()));
      throw toApiError(error);
    }
    getState()
      .queue.filter(item => item.userId === userId)
      .forEach(item => dispatch(discardItem(item)));
    dispatch(discardReviewDrafts(userId));
    dispatch(discardBusinessDraft(userId));
    dispatch(messageDraftsDeleted(userId));
    await dispatch(endSession());
  };
}
