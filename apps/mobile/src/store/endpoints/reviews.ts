import {
  cursorPaging,
  type ReplyInput,
  type Review,
  type ReviewDetail,
  type ReviewDetailList,
  type ReviewFilter,
  type ReviewList,
} from '@dorobar/shared/api';
import { api, contributionTags } from '../api';

/** Short, because Place shows more sections below its reviews. */
const FIRST_PAGE_SIZE = 5;

const replyTags = ['Businesses', 'Feed', 'Reviews'] as const;

export const reviewsApi = api.injectEndpoints({
  endpoints: build => ({
    listPlaceReviews: build.infiniteQuery<
      ReviewList,
      { placeId: string; filter: ReviewFilter },
      string
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: { placeId, filter }, pageParam: cursor }) => ({
        url: `/places/${encodeURIComponent(placeId)}/reviews`,
        params: cursor ? { filter, cursor } : { filter, limit: FIRST_PAGE_SIZE },
        cacheAs: cursor ? undefined : { group: 'reviews', key: `${placeId}:${filter}` },
      }),
      providesTags: ['Reviews'],
    }),
    listOwnReviews: build.infiniteQuery<ReviewDetailList, void, string>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam: cursor }) => ({
        url: '/me/reviews',
        params: { cursor: cursor || undefined },
        cacheAs: cursor ? undefined : { group: 'profile', key: 'reviews' },
      }),
      providesTags: ['Reviews'],
    }),
    getReview: build.query<ReviewDetail, string>({
      query: reviewId => ({
        url: `/reviews/${reviewId}`,
        cacheAs: { group: 'reviews', key: reviewId },
      }),
      providesTags: ['Reviews'],
    }),
    deleteReview: build.mutation<void, string>({
      query: reviewId => ({ method: 'delete', url: `/reviews/${reviewId}` }),
      invalidatesTags: contributionTags,
    }),
    // Needs no idempotency key: a repeat replaces the reply and notifies nobody.
    replyToReview: build.mutation<Review, ReplyInput & { reviewId: string }>({
      query: ({ reviewId, ...data }) => ({
        method: 'post',
        url: `/reviews/${reviewId}/reply`,
        data,
      }),
      invalidatesTags: replyTags,
    }),
    deleteReply: build.mutation<void, string>({
      query: reviewId => ({ method: 'delete', url: `/reviews/${reviewId}/reply` }),
      invalidatesTags: replyTags,
    }),
  }),
});

export const {
  useListPlaceReviewsInfiniteQuery,
  useListOwnReviewsInfiniteQuery,
  useGetReviewQuery,
  useReplyToReviewMutation,
} = reviewsApi;
