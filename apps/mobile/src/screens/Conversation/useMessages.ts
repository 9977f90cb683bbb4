import { flattenPages } from '@dorobar/shared/api';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useState } from 'react';
import { useListMessagesInfiniteQuery } from '../../store/endpoints/threads';
import { useAppSelector } from '../../store/hooks';
import { isQueuedFor } from '../../store/queue/queuedMessages';
import { selectQueuedMessages } from '../../store/queue/selectors';
import { selectLiveMessages } from '../../store/slices/conversations';
import { buildMessageEntries } from './messageEntries';
import type { Conversation } from './types';

export type Messages = ReturnType<typeof useMessages>;

export function useMessages(conversation: Conversation) {
  const { userId, threadId, place, role, lastMessage, isResolving, refetchThread } = conversation;
  const query = useListMessagesInfiniteQuery(threadId ?? skipToken);
  const liveMessages = useAppSelector(selectLiveMessages);
  const queuedMessages = useAppSelector(selectQueuedMessages);
  const pages = query.currentData;
  const hasFailed = query.error !== undefined && !query.isFetching;

  const entries = useMemo(
    () =>
      buildMessageEntries(userId, {
        fetchedMessages: flattenPages(pages),
        liveMessages: liveMessages
          .filter(message => message.threadId === threadId)
          .concat(lastMessage ?? []),
        queuedMessages: queuedMessages.filter(item => isQueuedFor(item, { threadId, place, role })),
      }),
    [lastMessage, liveMessages, pages, place, queuedMessages, role, threadId, userId],
  );

  // The list reports its end once, so a request that arrives during a refetch waits for it.
  const [isOlderPageRequested, setIsOlderPageRequested] = useState(false);
  const { fetchNextPage } = query;
  const canFetchOlderPage = query.hasNextPage && !query.isFetching && !hasFailed;
  useEffect(() => {
    if (isOlderPageRequested && canFetchOlderPage) {
      setIsOlderPageRequested(false);
      void fetchNextPage();
    }
  }, [canFetchOlderPage, fetchNextPage, isOlderPageRequested]);

  const refetchMessages = query.isFetchNextPageError ? fetchNextPage : query.refetch;
  const isFirstPagePending = isResolving || (threadId !== undefined && !pages && !query.error);
  return {
    entries,
    /** The thread's last message alone is no reason to leave the skeleton; any other message is. */
    isLoading:
      isFirstPagePending &&
      entries.every(({ messageId }) => messageId && messageId === lastMessage?.id),
    hasOlderPage: query.hasNextPage && !hasFailed,
    fetchedAt: query.fulfilledTimeStamp,
    fetchOlderPage: () => setIsOlderPageRequested(true),
    /** Set after a failed request, which it repeats. */
    retryFetch: hasFailed ? refetchMessages : refetchThread,
  };
}
