import { cursorPaging, type BlockList } from '@dorobar/shared/api';
import { api } from '../api';

/** A block also hides the user's reviews, replies, photos and feed items. */
const blockTags = ['Blocks', 'Feed', 'Photos', 'Place', 'Reviews', 'Threads'] as const;

export const blocksApi = api.injectEndpoints({
  endpoints: build => ({
    listBlocks: build.infiniteQuery<BlockList, void, string>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({ url: '/me/blocks', params: { cursor: pageParam || undefined } }),
      providesTags: ['Blocks'],
    }),
    blockUser: build.mutation<void, { userId: string; placeId?: string }>({
      query: ({ userId, placeId }) => ({
        method: 'put',
        url: `/me/blocks/${userId}`,
        params: { placeId },
      }),
      invalidatesTags: blockTags,
    }),
    unblockUser: build.mutation<void, { userId: string }>({
      query: ({ userId }) => ({ method: 'delete', url: `/me/blocks/${userId}` }),
      invalidatesTags: blockTags,
    }),
    blockThread: build.mutation<void, { threadId: string }>({
      query: ({ threadId }) => ({ method: 'put', url: `/threads/${threadId}/block` }),
      invalidatesTags: blockTags,
    }),
    unblockThread: build.mutation<void, { threadId: string }>({
      query: ({ threadId }) => ({ method: 'delete', url: `/threads/${threadId}/block` }),
      invalidatesTags: blockTags,
    }),
  }),
});

export const { useListBlocksInfiniteQuery } = blocksApi;
