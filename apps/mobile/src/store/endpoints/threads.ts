import {
  cursorPaging,
  type MessageList,
  type Thread,
  type ThreadList,
  type UnreadSummary,
} from '@dorobar/shared/api';
import { api } from '../api';

/** Provided by the thread lists and the unread count, which change with every message. */
const threadListTag = { type: 'Threads', id: 'list' } as const;

/** The data that shows a last message or an unread count. */
export const inboxTags = [threadListTag, 'Businesses'] as const;

const getThreadPath = (threadId: string) => `/threads/${encodeURIComponent(threadId)}`;

export const threadsApi = api.injectEndpoints({
  endpoints: build => ({
    listThreads: build.infiniteQuery<ThreadList, { placeId?: string }, string>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: { placeId }, pageParam }) => ({
        url: '/threads',
        params: { placeId, cursor: pageParam || undefined },
        cacheAs: pageParam ? undefined : { group: 'threads', key: `list:${placeId ?? 'all'}` },
      }),
      providesTags: [threadListTag],
    }),
    getUnreadSummary: build.query<UnreadSummary, void>({
      query: () => ({ url: '/me/unread', cacheAs: { group: 'threads', key: 'unread' } }),
      providesTags: [threadListTag],
    }),
    getThread: build.query<Thread, string>({
      query: threadId => ({
        url: getThreadPath(threadId),
        cacheAs: { group: 'threads', key: threadId },
      }),
      providesTags: ['Threads'],
    }),
    /** A query, because it is idempotent and a thread without messages is listed for nobody. */
    openThread: build.query<Thread, string>({
      query: placeId => ({
        method: 'post',
        url: '/threads',
        data: { placeId },
        cacheAs: { group: 'threads', key: `place:${placeId}` },
      }),
      providesTags: ['Threads'],
    }),
    listMessages: build.infiniteQuery<MessageList, string, string>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: threadId, pageParam }) => ({
        url: `${getThreadPath(threadId)}/messages`,
        params: { cursor: pageParam || undefined },
        cacheAs: pageParam ? undefined : { group: 'messages', key: threadId },
      }),
      providesTags: (_pages, _error, id) => [{ type: 'Messages', id }],
    }),
    markThreadRead: build.mutation<void, string>({
      query: threadId => ({ method: 'post', url: `${getThreadPath(threadId)}/read` }),
      invalidatesTags: inboxTags,
    }),
  }),
});

export const {
  useGetThreadQuery,
  useGetUnreadSummaryQuery,
  useListMessagesInfiniteQuery,
  useListThreadsInfiniteQuery,
  useOpenThreadQuery,
} = threadsApi;
