import {
  cursorPaging,
  type BusinessInput,
  type BusinessStats,
  type ClosureInput,
  type CoverInput,
  type MenuInput,
  type Page,
  type Place,
  type PlaceDetail,
} from '@dorobar/shared/api';
import type { Coordinates } from '@dorobar/shared/geo';
import type { Dispatch } from '@reduxjs/toolkit';
import { api } from '../api';
import { placesApi } from './places';

interface BusinessEdit<Input> {
  placeId: string;
  input: Input;
}

function getBusinessUrl(placeId: string) {
  return `/businesses/${encodeURIComponent(placeId)}`;
}

/** Stores the edited place at once, so that a form reopened before the refetch starts from it. */
const editOptions = {
  invalidatesTags: (place?: PlaceDetail) =>
    place ? (['Businesses', 'Photos', 'Place', 'PlaceList', 'SavedPlaces'] as const) : [],
  onQueryStarted: (
    _argument: unknown,
    {
      dispatch,
      queryFulfilled,
    }: { dispatch: Dispatch; queryFulfilled: Promise<{ data: PlaceDetail }> },
  ) =>
    queryFulfilled.then(
      ({ data }) =>
        void dispatch(
          placesApi.util.upsertQueryEntries([
            { endpointName: 'getPlace', arg: data.id, value: data },
          ]),
        ),
      () => undefined,
    ),
};

const businessesApi = api.injectEndpoints({
  endpoints: build => ({
    listOwnBusinesses: build.infiniteQuery<Page<Place>, void, string>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({
        url: '/me/businesses',
        params: { cursor: pageParam || undefined },
        cacheAs: pageParam ? undefined : { group: 'profile', key: 'businesses' },
      }),
      providesTags: ['Businesses'],
    }),
    listSimilarPlaces: build.query<Page<Place>, Coordinates & { name: string }>({
      query: params => ({ url: '/similar-places', params }),
      providesTags: ['PlaceList'],
    }),
    getBusinessStats: build.query<BusinessStats, string>({
      query: placeId => ({
        url: `${getBusinessUrl(placeId)}/stats`,
        cacheAs: { group: 'businessStats', key: placeId },
      }),
      providesTags: ['Businesses', 'Reviews', 'Threads'],
    }),
    registerBusiness: build.mutation<PlaceDetail, { input: BusinessInput; idempotencyKey: string }>(
      {
        query: ({ input, idempotencyKey }) => ({
          method: 'POST',
          url: '/businesses',
          data: input,
          headers: { 'Idempotency-Key': idempotencyKey },
        }),
        invalidatesTags: ['Account', 'Businesses'],
      },
    ),
    updateBusiness: build.mutation<PlaceDetail, BusinessEdit<BusinessInput>>({
      query: ({ placeId, input }) => ({ method: 'PUT', url: getBusinessUrl(placeId), data: input }),
      ...editOptions,
    }),
    replaceMenu: build.mutation<PlaceDetail, BusinessEdit<MenuInput>>({
      query: ({ placeId, input }) => ({
        method: 'PUT',
        url: `${getBusinessUrl(placeId)}/menu`,
        data: input,
      }),
      ...editOptions,
    }),
    setCover: build.mutation<PlaceDetail, BusinessEdit<CoverInput>>({
      query: ({ placeId, input }) => ({
        method: 'PUT',
        url: `${getBusinessUrl(placeId)}/cover`,
        data: input,
      }),
      ...editOptions,
    }),
    setClosure: build.mutation<PlaceDetail, BusinessEdit<ClosureInput>>({
      query: ({ placeId, input }) => ({
        method: 'PUT',
        url: `${getBusinessUrl(placeId)}/closure`,
        data: input,
      }),
      ...editOptions,
    }),
    deleteClosure: build.mutation<PlaceDetail, string>({
      query: placeId => ({ method: 'DELETE', url: `${getBusinessUrl(placeId)}/closure` }),
      ...editOptions,
    }),
  }),
});

export const {
  useDeleteClosureMutation,
  useGetBusinessStatsQuery,
  useLazyListSimilarPlacesQuery,
  useListOwnBusinessesInfiniteQuery,
  useListSimilarPlacesQuery,
  useRegisterBusinessMutation,
  useReplaceMenuMutation,
  useSetClosureMutation,
  useSetCoverMutation,
  useUpdateBusinessMutation,
} = businessesApi;
