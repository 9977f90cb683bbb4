import type { PlaceDetail } from '@dorobar/shared/api';
import { api } from '../api';
import type { CacheAddress } from '../offlineCache';
import type { StoreDependencies } from '../types';

/** The address of a saved place's second copy, which outlives the recently viewed places. */
export function getSavedDetailAddress(placeId: string): CacheAddress {
  return { group: 'savedPlaceDetails', key: placeId };
}

export const placesApi = api.injectEndpoints({
  endpoints: build => ({
    getPlace: build.query<PlaceDetail, string>({
      query: placeId => ({
        url: `/places/${encodeURIComponent(placeId)}`,
        cacheAs: { group: 'places', key: placeId },
        cacheFallback: getSavedDetailAddress(placeId),
      }),
      providesTags: (_place, _error, id) => [{ type: 'Place', id }],
      onQueryStarted(placeId, { extra, queryFulfilled }) {
        const { offlineCache } = extra as StoreDependencies;
        const savedEntry = offlineCache.openEntry(getSavedDetailAddress(placeId));
        return queryFulfilled.then(
          ({ data }) => (data.viewer?.isSaved ? savedEntry.write(data) : savedEntry.remove()),
          () => undefined,
        );
      },
    }),
  }),
});

export const { useGetPlaceQuery } = placesApi;
