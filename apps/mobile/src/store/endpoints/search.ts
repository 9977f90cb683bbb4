import {
  cursorPaging,
  type operations,
  type Place,
  type PopularPlaceList,
  type SearchResult,
} from '@dorobar/shared/api';
import type { Coordinates } from '@dorobar/shared/geo';
import { api } from '../api';
import type { StoreDependencies } from '../types';

export type SearchCriteria = Omit<
  operations['searchPlaces']['parameters']['query'],
  'cursor' | 'limit'
>;

export function hasFilters({ q, category, openNow }: SearchCriteria): boolean {
  return Boolean(q || category || openNow);
}

/** True for the list that Explore opens with. */
export function isDefaultSearch(criteria: SearchCriteria): boolean {
  return !hasFilters(criteria) && !criteria.radius && criteria.sort !== 'rating';
}

function openLastPlacesEntry(extra: unknown) {
  return (extra as StoreDependencies).offlineCache.openEntry({ group: 'explore' });
}

const searchApi = api.injectEndpoints({
  endpoints: build => ({
    searchPlaces: build.infiniteQuery<SearchResult, SearchCriteria, string>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: criteria, pageParam: cursor }) => ({
        url: '/places',
        params: { ...criteria, cursor: cursor || undefined },
      }),
      providesTags: ['PlaceList'],
      // Not cacheAs, which would return the stored list as the result for any other origin.
      onQueryStarted(criteria, { extra, queryFulfilled }) {
        const entry = openLastPlacesEntry(extra);
        return queryFulfilled.then(
          ({ data }) => {
            const places = data.pages[0]?.items ?? [];
            if (isDefaultSearch(criteria) && places.length > 0) {
              void entry.write(places.map(place => ({ ...place, distanceMeters: undefined })));
            }
          },
          () => undefined,
        );
      },
    }),
    /** The stored first page of the latest default search, without distances. */
    listLastPlaces: build.query<Place[] | null, void>({
      queryFn: async (_argument, { extra }) => ({
        data: ((await openLastPlacesEntry(extra).read()) as Place[] | undefined) ?? null,
      }),
    }),
    listPopularPlaces: build.query<PopularPlaceList, Coordinates>({
      query: params => ({ url: '/popular-places', params }),
      providesTags: ['PlaceList'],
    }),
  }),
});

export const { useSearchPlacesInfiniteQuery, useListLastPlacesQuery, useListPopularPlacesQuery } =
  searchApi;
