import { cursorPaging, type Coverage, type NeighborhoodList } from '@dorobar/shared/api';
import type { Coordinates } from '@dorobar/shared/geo';
import { api } from '../api';

const neighborhoodsApi = api.injectEndpoints({
  endpoints: build => ({
    getCoverage: build.query<Coverage, Coordinates>({
      query: ({ lat, lng }) => ({ url: '/coverage', params: { lat, lng } }),
      providesTags: ['Neighborhoods'],
    }),
    listNeighborhoods: build.infiniteQuery<NeighborhoodList, string, string>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: searchText, pageParam: cursor }) => ({
        url: '/neighborhoods',
        params: { q: searchText || undefined, cursor: cursor || undefined, limit: 100 },
        cacheAs: searchText || cursor ? undefined : { group: 'neighborhoods' },
      }),
      providesTags: ['Neighborhoods'],
    }),
  }),
});

export const { useGetCoverageQuery, useListNeighborhoodsInfiniteQuery } = neighborhoodsApi;
