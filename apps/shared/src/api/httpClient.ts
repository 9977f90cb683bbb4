import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';
import type { Language } from './schema.gen';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Request options for a photo, which needs longer on a slow connection. Without the header,
 * axios labels React Native's FormData as URL-encoded, and Android refuses to send it.
 */
export const UPLOAD_OPTIONS = {
  timeout: 60_000,
  headers: { 'Content-Type': 'multipart/form-data' },
};

interface HttpClientOptions {
  baseUrl: string;
  adapter?: AxiosAdapter;
  getToken: () => string | null;
  getLanguage: () => Language;
  /** Called when the server refuses the current token. */
  onSessionExpired: () => void;
}

export function createHttpClient(options: HttpClientOptions): AxiosInstance {
  const client = axios.create({
    baseURL: options.baseUrl,
    adapter: options.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  function getAuthorization() {
    const token = options.getToken();
    return token && `Bearer ${token}`;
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
