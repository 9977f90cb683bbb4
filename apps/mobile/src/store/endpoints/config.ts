import type { AppConfig } from '@dorobar/shared/api';
import { api } from '../api';

export const configApi = api.injectEndpoints({
  endpoints: build => ({
    getAppConfig: build.query<AppConfig, void>({
      query: () => ({ url: '/config', cacheAs: { group: 'config' } }),
      providesTags: ['Config'],
    }),
  }),
});
