import { flattenPages, isApiError } from '@dorobar/shared/api';
import { useFormatters } from '@dorobar/shared/format';
import { skipToken } from '@reduxjs/toolkit/query';
import { useGetPlaceQuery } from '../../store/endpoints/places';
import { threadsApi, useGetThreadQuery, useOpenThreadQuery } from '../../store/endpoints/threads';
import { useAppSelector } from '../../store/hooks';
import { getQueuedTarget, getThreadTarget } from '../../store/queue/queuedMessages';
import { selectQueuedMessages } from '../../store/queue/selectors';
import { selectRecentPlace } from '../../store/slices/recents';
import type { Conversation } from './types';

export interface ConversationParams {
  threadId?: string;
  placeId?: string;
}

/** Resolves a route's conversation from the server, or else from what the device holds. */
export function useConversation(userId: string, params: ConversationParams) {
  const { formatName } = useFormatters();
  const { thread, error, refetch } = useThread(params);
  const localTarget = useLocalTarget(thread ? {} : params);
  const target = thread ? getThreadTarget(thread) : localTarget;
  const isRefused = isApiError(error) && [404, 422].includes(error.status);

  const conversation: Conversation | undefined = target && {
    ...target,
    userId,
    title: thread?.role === 'owner' ? thread.member.displayName : formatName(target.place),
    lastMessage: thread?.lastMessage,
    isBlocked: thread?.isBlocked ?? false,
    isResolving: !thread && !error,
    refetchThread: !thread && error ? refetch : undefined,
    refusalError: isRefused ? error : undefined,
  };
  return { conversation, error, refetch };
}

function useThread({ threadId, placeId }: ConversationParams) {
  const queryById = useGetThreadQuery(threadId ?? skipToken);
  const queryByPlace = useOpenThreadQuery(placeId ?? skipToken);
  const { data, error, refetch } = threadId ? queryById : queryByPlace;
  const inbox = threadsApi.endpoints.listThreads.useInfiniteQueryState({});
  const listedThread = flattenPages(inbox.currentData).find(thread =>
    threadId ? thread.id === threadId : thread.placeId === placeId && thread.role === 'member',
  );
  // The inbox is refetched with every message, so its copy is the newer one.
  return { thread: listedThread ?? data, error, refetch };
}

/** The target of a conversation whose thread is unknown: a cached place, or a queued message's. */
function useLocalTarget({ threadId, placeId }: ConversationParams) {
  const { data: placeDetail } = useGetPlaceQuery(placeId ?? skipToken);
  const recentPlace = useAppSelector(state => selectRecentPlace(state, placeId ?? ''));
  const queuedMessage = useAppSelector(selectQueuedMessages).find(({ write }) =>
    threadId ? write.threadId === threadId : write.place.id === placeId,
  );
  const place = placeDetail ?? recentPlace;
  return queuedMessage
    ? getQueuedTarget(queuedMessage)
    : place && { place, role: 'member' as const };
}
