import type { Session, User } from '@dorobar/shared/api';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const sessionRestored = createAction<string | null>('session/restored');
export const sessionStarted = createAction<Session>('session/started');
/** Withholds the token, which closes the socket and pauses the queue, until sessionRestored. */
export const sessionPaused = createAction('session/paused');
export const sessionEnded = createAction('session/ended');

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null as User | null },
  reducers: {
    userUpdated(state, { payload: user }: PayloadAction<User>) {
      if (state.user?.id === user.id) {
        state.user = user;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => ({ user: payload.user }))
      .addCase(sessionEnded, () => ({ user: null })),
  selectors: {
    selectUser: state => state.user,
    selectUserId: state => state.user?.id,
  },
});

/** Not persisted with the other slices: the token is stored in the keychain. */
export const credentialsSlice = createSlice({
  name: 'credentials',
  initialState: { token: null as string | null },
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sessionRestored, (_state, { payload: token }) => ({ token }))
      .addCase(sessionStarted, (_state, { payload }) => ({ token: payload.token }))
      .addCase(sessionPaused, () => ({ token: null }))
      .addCase(sessionEnded, () => ({ token: null })),
  selectors: { selectToken: state => state.token },
});

export const { userUpdated } = sessionSlice.actions;
export const { selectUser, selectUserId } = sessionSlice.selectors;
export const { selectToken } = credentialsSlice.selectors;
