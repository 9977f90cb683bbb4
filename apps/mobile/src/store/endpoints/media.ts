import { readDataUrl } from '@dorobar/shared/api';
import { api } from '../api';

const mediaApi = api.injectEndpoints({
  endpoints: build => ({
    getPrivateImage: build.query<string, string>({
      query: url => ({ url, responseType: 'blob' }),
      transformResponse: readDataUrl,
    }),
  }),
});

export const { useGetPrivateImageQuery } = mediaApi;
