import { toApiError, type ApiError } from '@dorobar/shared/api';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { AxiosRequestConfig } from 'axios';
import type { CacheAddress } from './offlineCache';
import { selectIsOnline } from './slices/connectivity';
import type { StoreDependencies } from './types';

interface ApiRequest extends AxiosRequestConfig {
  /** Stores the response on the device, and returns the stored one while the server is unreachable. */
  cacheAs?: CacheAddress;
}

type ConnectivityState = Parameters<typeof selectIsOnline>[0];

export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { cacheAs, ...request },
  { extra, getState, signal },
) => {
  const { httpClient, offlineCache } = extra as StoreDependencies;
  const cacheEntry = cacheAs && offlineCache.openEntry(cacheAs);

  // Without a connection, a request can take its whole timeout to fail.
  const offlineData = selectIsOnline(getState() as ConnectivityState)
    ? undefined
    : await cacheEntry?.read();
  if (offlineData) {
    return { data: offlineData };
  }

  try {
    const { data } = await httpClient.request<unknown>({ ...request, signal });
    void cacheEntry?.write(data);
    return { data };
  } catch (cause) {
    const error = toApiError(cause);
    if (error.status === 404) {
      void cacheEntry?.remove();
    }
    const cachedData =
      error.status === 0 || error.status >= 500 ? await cacheEntry?.read() : undefined;
    return cachedData ? { data: cachedData } : { error };
  }
};
