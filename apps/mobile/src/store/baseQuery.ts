import { toApiError, type ApiError } from '@dorobar/shared/api';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { AxiosRequestConfig } from 'axios';
import type { CacheAddress } from './offlineCache';
import { selectIsOnline } from './slices/connectivity';
import type { StoreDependencies } from './types';

interface ApiRequest extends AxiosRequestConfig {
  /** Stores the response on the device, and returns the stored one while the server is unreachable. */
  cacheAs?: CacheAddress;
  /** Read when cacheAs has no stored response. The endpoint writes it. */
  cacheFallback?: CacheAddress;
}

type ConnectivityState = Parameters<typeof selectIsOnline>[0];

export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { cacheAs, cacheFallback, ...request },
  { extra, getState, signal },
) => {
  const { httpClient, offlineCache } = extra as StoreDependencies;
  const cacheEntry = cacheAs && offlineCache.openEntry(cacheAs);
  const fallbackEntry = cacheFallback && offlineCache.openEntry(cacheFallback);
  const readCache = async () => (await cacheEntry?.read()) ?? fallbackEntry?.read();

  // Without a connection, a request can take its whole timeout to fail.
  const offlineData = selectIsOnline(getState() as ConnectivityState)
    ? undefined
    : await readCache();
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
      void fallbackEntry?.remove();
    }
    const cachedData = error.status === 0 || error.status >= 500 ? await readCache() : undefined;
    return cachedData ? { data: cachedData } : { error };
  }
};
