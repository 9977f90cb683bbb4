import axios, { type AxiosInstance } from 'axios';
import type { Language } from './schema.gen';

const REQUEST_TIMEOUT_MS = 15_000;

interface HttpClientOptions {
  baseUrl: string;
  getToken: () => string | null;
  getLanguage: () => Language;
  /** Called when the server refuses the current token. */
  onSessionExpired: () => void;
}

export function createHttpClient(options: HttpClientOptions): AxiosInstance {
  const client = axios.create({
    baseURL: options.baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  function getAuthorization() {
    const token = options.getToken();
    return token === null ? undefined : `Bearer ${token}`;
  }

  // Synchronous, so that a request always carries the token of the account that started it.
  client.interceptors.request.use(
    request => {
      request.headers.set({
        Authorization: getAuthorization(),
        'Accept-Language': options.getLanguage(),
      });
      return request;
    },
    null,
    { synchronous: true },
  );

  client.interceptors.response.use(null, (error: unknown) => {
    if (axios.isAxiosError(error) && error.response?.status === 401) {
      const sentAuthorization = error.config?.headers.Authorization;
      if (sentAuthorization && sentAuthorization === getAuthorization()) {
        options.onSessionExpired();
      }
    }
    throw error;
  });

  return client;
}
