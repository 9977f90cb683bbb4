import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { i18n } from '../locales';
import { api } from './api';
import { sessionEnded, sessionSlice, sessionStarted, TOKEN_STORAGE_KEY } from './session';
import { toastSlice } from './toast';

const sessionListener = createListenerMiddleware();

sessionListener.startListening({
  actionCreator: sessionStarted,
  effect: ({ payload }) => localStorage.setItem(TOKEN_STORAGE_KEY, payload),
});

sessionListener.startListening({
  actionCreator: sessionEnded,
  effect: (_action, { dispatch }) => {
    localStorage.removeItem(TOKEN_STORAGE_KEY);
    dispatch(api.util.resetApiState());
  },
});

export const store = configureStore({
  reducer: combineSlices(api, sessionSlice, toastSlice),
  middleware: getDefaultMiddleware =>
    getDefaultMiddleware({
      // These development checks otherwise warn whenever the machine is busy.
      immutableCheck: { warnAfter: Infinity },
      serializableCheck: { warnAfter: Infinity },
    })
      .prepend(sessionListener.middleware)
      .concat(api.middleware),
});

setupListeners(store.dispatch);

// Responses hold city names in the language of their request.
i18n.on('languageChanged', () => store.dispatch(api.util.invalidateTags(['Moderation'])));
