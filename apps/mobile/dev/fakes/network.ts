import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { FakeDevice } from './device';

export function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

export function failWhileOffline(device: FakeDevice, adapter: AxiosAdapter): AxiosAdapter {
  return config =>
    device.getState().isOnline ? adapter(config) : Promise.reject(createNetworkError(config));
}
