import {
  cursorPaging,
  type FeedFilter,
  type FeedItemList,
  type Leaderboard,
} from '@dorobar/shared/api';
import { api } from '../api';

const LEADERBOARD_PAGE_SIZE = 50;

interface FeedQuery {
  neighborhoodId: string;
  filter: FeedFilter;
}

const communityApi = api.injectEndpoints({
  endpoints: build => ({
    getFeed: build.infiniteQuery<FeedItemList, FeedQuery, string>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: { neighborhoodId, filter }, pageParam }) => ({
        url: `/neighborhoods/${neighborhoodId}/feed`,
        params: { filter, cursor: pageParam || undefined },
        cacheAs: pageParam ? undefined : { group: 'feeds', key: `${neighborhoodId}:${filter}` },
      }),
      providesTags: ['Feed'],
    }),
    getLeaderboard: build.infiniteQuery<Leaderboard, string, string>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: neighborhoodId, pageParam }) => ({
        url: `/neighborhoods/${neighborhoodId}/leaderboard`,
        params: { cursor: pageParam || undefined, limit: LEADERBOARD_PAGE_SIZE },
        cacheAs: pageParam ? undefined : { group: 'leaderboards', key: neighborhoodId },
      }),
      providesTags: ['Leaderboard'],
    }),
  }),
});

export const { useGetFeedInfiniteQuery, useGetLeaderboardInfiniteQuery } = communityApi;
