import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const TOKEN_STORAGE_KEY = 'console:token';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: () => ({ token: localStorage.getItem(TOKEN_STORAGE_KEY), isExpired: false }),
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<string>) => ({
      token: payload,
      isExpired: false,
    }),
    sessionEnded: (_state, { payload }: PayloadAction<{ isExpired: boolean }>) => ({
      token: null,
      ...payload,
    }),
  },
  selectors: { selectToken: state => state.token, selectIsExpired: state => state.isExpired },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectToken, selectIsExpired } = sessionSlice.selectors;
