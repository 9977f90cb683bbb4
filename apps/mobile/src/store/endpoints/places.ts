import type { PlaceDetail } from '@dorobar/shared/api';
import { api } from '../api';

export const placesApi = api.injectEndpoints({
  endpoints: build => ({
    getPlace: build.query<PlaceDetail, string>({
      query: placeId => ({
        url: `/places/${encodeURIComponent(placeId)}`,
        cacheAs: { group: 'places', key: placeId },
      }),
      providesTags: (_place, _error, id) => [{ type: 'Place', id }],
    }),
  }),
});

export const { useGetPlaceQuery } = placesApi;
