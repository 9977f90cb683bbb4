import { cursorPaging, type Claim, type ClaimInput, type Page } from '@dorobar/shared/api';
import { api } from '../api';

const claimsApi = api.injectEndpoints({
  endpoints: build => ({
    listOwnClaims: build.infiniteQuery<Page<Claim>, void, string>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({
        url: '/me/claims',
        params: { cursor: pageParam || undefined },
        cacheAs: pageParam ? undefined : { group: 'profile', key: 'claims' },
      }),
      providesTags: ['Businesses'],
    }),
    createClaim: build.mutation<
      Claim,
      { placeId: string; input: ClaimInput; idempotencyKey: string }
    >({
      query: ({ placeId, input, idempotencyKey }) => ({
        method: 'POST',
        url: `/places/${encodeURIComponent(placeId)}/claims`,
        data: input,
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
      invalidatesTags: ['Businesses', 'Place'],
    }),
  }),
});

export const { useCreateClaimMutation, useListOwnClaimsInfiniteQuery } = claimsApi;
