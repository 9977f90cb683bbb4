import { flattenPages } from '@dorobar/shared/api';
import { Divider, SkeletonRows } from '@dorobar/shared/components';
import { Fragment, type ReactElement } from 'react';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PagedList } from '../../components/PagedList';
import { useListThreadsInfiniteQuery } from '../../store/endpoints/threads';
import { useAppSelector } from '../../store/hooks';
import { getThreadTarget } from '../../store/queue/queuedMessages';
import { selectQueuedMessages } from '../../store/queue/selectors';
import { selectUserId } from '../../store/slices/session';
import { MessagingSignInPrompt } from './MessagingSignInPrompt';
import { findQueuedPreview, listQueueOnlyPreviews } from './queuedPreviews';
import { THREAD_IMAGE_SIZE, ThreadRow } from './ThreadRow';

interface ThreadListProps {
  /** Lists only the threads of this place. */
  placeId?: string;
  emptyState: ReactElement;
}

export function ThreadList({ placeId, emptyState }: ThreadListProps) {
  const userId = useAppSelector(selectUserId);
  const query = useListThreadsInfiniteQuery({ placeId }, { skip: !userId });
  const queuedMessages = useAppSelector(selectQueuedMessages).filter(
    ({ write }) => !placeId || write.place.id === placeId,
  );
  if (!userId) {
    return <MessagingSignInPrompt />;
  }

  const queueOnlyRows = listQueueOnlyPreviews(queuedMessages, flattenPages(query.currentData)).map(
    item => (
      <Fragment key={item.id}>
        <ThreadRow userId={userId} place={item.write.place} queuedMessage={item} />
        <Divider />
      </Fragment>
    ),
  );

  return (
    <>
      <OfflineBanner />
      <PagedList
        query={query}
        keyExtractor={thread => thread.id}
        renderItem={({ item: thread }) => (
          <ThreadRow
            userId={userId}
            place={thread.place}
            thread={thread}
            queuedMessage={findQueuedPreview(queuedMessages, getThreadTarget(thread))}
            hasBusinessLabel={thread.role === 'owner' && !placeId}
          />
        )}
        ListHeaderComponent={<>{queueOnlyRows}</>}
        skeleton={<SkeletonRows imageSize={THREAD_IMAGE_SIZE} />}
        emptyState={queueOnlyRows.length > 0 ? <></> : emptyState}
      />
    </>
  );
}
