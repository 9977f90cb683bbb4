import { cursorPaging, type Place, type PlaceList } from '@dorobar/shared/api';
import { api } from '../api';
import type { StoreDependencies } from '../types';
import { getSavedDetailAddress, placesApi } from './places';

/** The API's maximum, and the capacity of the savedPlaceDetails cache group. */
const PAGE_SIZE = 100;

const savedPlaceListApi = api.injectEndpoints({
  endpoints: build => ({
    listSavedPlaces: build.infiniteQuery<PlaceList, void, string>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam: cursor }) => ({
        url: '/me/saved-places',
        params: { cursor: cursor || undefined, limit: PAGE_SIZE },
        cacheAs: { group: 'savedPlaces', key: cursor },
      }),
      providesTags: ['SavedPlaces', 'PlaceList'],
      // After a failure, the next fetch of the list downloads the remaining details.
      onQueryStarted: (_argument, { extra, queryFulfilled }) =>
        queryFulfilled
          .then(({ data }) =>
            cacheMissingDetails(data.pages[0]?.items ?? [], extra as StoreDependencies),
          )
          .catch(() => undefined),
    }),
  }),
});

export const savedPlacesApi = savedPlaceListApi.injectEndpoints({
  endpoints: build => ({
    /** The savePlace and unsavePlace operations. */
    setPlaceSaved: build.mutation<void, { placeId: string; isSaved: boolean }>({
      query: ({ placeId, isSaved }) => ({
        url: `/me/saved-places/${placeId}`,
        method: isSaved ? 'PUT' : 'DELETE',
      }),
      invalidatesTags: (_result, error, { placeId }) =>
        error ? [] : ['SavedPlaces', { type: 'Place', id: placeId }],
      async onQueryStarted({ placeId, isSaved }, { dispatch, queryFulfilled }) {
        const patches = [dispatch(patchBookmark(placeId, isSaved))];
        if (!isSaved) {
          patches.push(dispatch(removeFromList(placeId)));
        }
        await queryFulfilled.then(
          // Updates the offline copies even when no screen shows the place.
          () => dispatch(placesApi.util.prefetch('getPlace', placeId, { force: true })),
          () => patches.forEach(patch => patch.undo()),
        );
      },
    }),
  }),
});

export const { useListSavedPlacesInfiniteQuery, useSetPlaceSavedMutation } = savedPlacesApi;

function patchBookmark(placeId: string, isSaved: boolean) {
  return placesApi.util.updateQueryData('getPlace', placeId, ({ viewer }) => {
    if (viewer) {
      viewer.isSaved = isSaved;
    }
  });
}

function removeFromList(placeId: string) {
  return savedPlaceListApi.util.updateQueryData('listSavedPlaces', undefined, ({ pages }) => {
    for (const page of pages) {
      page.items = page.items.filter(({ id }) => id !== placeId);
    }
  });
}

/** Downloads the details of places that were saved on another device or in an earlier session. */
async function cacheMissingDetails(
  places: Place[],
  { httpClient, offlineCache }: StoreDependencies,
) {
  // Opened before the first request, so that a sign-out discards every later write.
  const entries = places.map(({ id }) => ({
    id,
    entry: offlineCache.openEntry(getSavedDetailAddress(id)),
  }));
  for (const { id, entry } of entries) {
    if (!(await entry.read())) {
      const { data } = await httpClient.get<unknown>(`/places/${id}`);
      await entry.write(data);
    }
  }
}
