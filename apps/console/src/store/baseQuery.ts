import { createHttpClient, toApiError, type ApiError, type Language } from '@dorobar/shared/api';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { AxiosRequestConfig } from 'axios';
import { i18n } from '../locales';
import { selectToken, sessionEnded } from './session';

type SessionState = Parameters<typeof selectToken>[0];

export const baseQuery: BaseQueryFn<AxiosRequestConfig, unknown, ApiError> = async (
  request,
  { dispatch, getState, signal },
) => {
  const httpClient = createHttpClient({
    baseUrl: import.meta.env.API_URL,
    getToken: () => selectToken(getState() as SessionState),
    getLanguage: () => i18n.language as Language,
    onSessionExpired: () => dispatch(sessionEnded({ isExpired: true })),
  });
  try {
    const { data } = await httpClient.request<unknown>({ ...request, signal });
    return { data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};
