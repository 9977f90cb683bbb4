import { createHttpClient } from '@dorobar/shared/api';
import { createI18n } from '@dorobar/shared/i18n';
import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import type { i18n as I18n } from 'i18next';
import { REMEMBER_REHYDRATED, rememberReducer } from 'redux-remember';
import { resources } from '../locales';
import type { AppServices } from '../services';
import { api } from './api';
import { listenForLanguageChanges } from './languageListeners';
import { createOfflineCache } from './offlineCache';
import { createPersistenceEnhancer } from './persistence';
import { listenForQueuedWrites } from './queue/queueListener';
import { rootReducer } from './rootReducer';
import { endSession, restoreSession } from './sessionThunks';
import { selectLanguage } from './slices/preferences';
import { selectToken } from './slices/session';
import { toastShown } from './slices/toast';
import type { AppDispatch, RootState, StoreDependencies } from './types';

export interface AppRuntime {
  store: Store<RootState> & { dispatch: AppDispatch };
  i18n: I18n;
  /** Stops the queue and the other listeners. */
  stop: () => void;
}

/** Resolves once the persisted state and the session are restored. */
export async function createStore(services: AppServices): Promise<AppRuntime> {
  const deviceLanguage = services.locale.getDeviceLanguage();
  const i18n = createI18n(resources, deviceLanguage);
  const showError = (message: string) => store.dispatch(toastShown({ kind: 'error', message }));

  const dependencies: StoreDependencies = {
    services,
    i18n,
    offlineCache: createOfflineCache(services.keyValueStorage),
    httpClient: createHttpClient({
      ...services.server,
      getToken: () => selectToken(store.getState()),
      getLanguage: () => selectLanguage(store.getState(), deviceLanguage),
      onSessionExpired: () => {
        void store.dispatch(endSession());
        showError(i18n.t('app:sessionExpired'));
      },
    }),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
    extra: dependencies,
  });

  let readError: Error | undefined;
  const persistence = createPersistenceEnhancer(services.keyValueStorage, {
    onReadError: error => (readError = error),
    onWriteError: () => showError(i18n.t('app:storageFailed')),
  });

  const store: AppRuntime['store'] = configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: getDefaultMiddleware =>
      // The two development checks walk every cached page on each action, which stalls typing.
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    enhancers: getDefaultEnhancers => getDefaultEnhancers().prepend(persistence),
  });

  await new Promise(resolve =>
    listeners.startListening({ type: REMEMBER_REHYDRATED, effect: resolve }),
  );
  if (readError) {
    throw readError;
  }
  listenForLanguageChanges(listeners.startListening);
  listenForQueuedWrites(listeners.startListening);
  await store.dispatch(restoreSession());
  return { store, i18n, stop: listeners.clearListeners };
}
