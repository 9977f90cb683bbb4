import {
  cursorPaging,
  type CategoryId,
  type MapFeatures,
  type PlaceList,
  type PlaceSort,
} from '@dorobar/shared/api';
import type { Coordinates } from '@dorobar/shared/geo';
import type { MapBounds } from '../../services/map';
import { api } from '../api';

interface MapArea extends MapBounds {
  category?: CategoryId;
}

// The cache keys omit the bounds, so that the last pins and places stay visible offline.
const mapApi = api.injectEndpoints({
  endpoints: build => ({
    getMapPins: build.query<MapFeatures, MapArea & { zoom: number }>({
      query: params => ({
        url: '/map/pins',
        params,
        cacheAs: { group: 'mapPins', key: params.category },
      }),
      providesTags: ['PlaceList'],
    }),
    listMapPlaces: build.infiniteQuery<
      PlaceList,
      MapArea & Coordinates & { sort: PlaceSort },
      string
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: '/map/places',
        params: { ...queryArg, cursor: pageParam || undefined },
        cacheAs: pageParam
          ? undefined
          : { group: 'mapPlaces', key: [queryArg.sort, queryArg.category].join(':') },
      }),
      providesTags: ['PlaceList'],
    }),
  }),
});

export const { useGetMapPinsQuery, useListMapPlacesInfiniteQuery } = mapApi;
