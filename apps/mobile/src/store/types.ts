import type { Action, ThunkAction, ThunkDispatch, TypedStartListening } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import type { i18n } from 'i18next';
import type { AppServices } from '../services';
import type { OfflineCache } from './offlineCache';
import type { rootReducer } from './rootReducer';

/** The extra argument of thunks, listeners and the base query. */
export interface StoreDependencies {
  services: AppServices;
  httpClient: AxiosInstance;
  offlineCache: OfflineCache;
  i18n: i18n;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, Action>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreDependencies, Action>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;
