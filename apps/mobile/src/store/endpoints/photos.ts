import { cursorPaging, type PhotoList } from '@dorobar/shared/api';
import { api, contributionTags } from '../api';

export const photosApi = api.injectEndpoints({
  endpoints: build => ({
    listPlacePhotos: build.infiniteQuery<PhotoList, string, string>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: placeId, pageParam: cursor }) => ({
        url: `/places/${placeId}/photos`,
        params: { cursor: cursor || undefined },
      }),
      providesTags: ['Photos'],
    }),
    deletePhoto: build.mutation<void, string>({
      query: photoId => ({ method: 'delete', url: `/photos/${photoId}` }),
      invalidatesTags: contributionTags,
    }),
  }),
});

export const { useListPlacePhotosInfiniteQuery } = photosApi;
