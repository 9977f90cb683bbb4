import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../services';
import { threadsApi } from '../../store/endpoints/threads';
import { useAppDispatch } from '../../store/hooks';
import { visibleThreadChanged } from '../../store/slices/conversations';
import type { Messages } from './useMessages';

/** While the thread is visible, suppresses its notifications and marks its messages as read. */
export function useReadTracking(threadId: string | undefined, { entries, fetchedAt }: Messages) {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const visibleThreadId = useIsForeground() && isFocused ? threadId : undefined;
  const lastReceivedId = entries.filter(entry => !entry.isOwn).at(-1)?.messageId;
  const lastReadId = useRef<string>(undefined);

  useEffect(() => {
    if (!visibleThreadId) {
      return;
    }
    dispatch(visibleThreadChanged(visibleThreadId));
    void push.dismissThread(visibleThreadId);
    return () => void dispatch(visibleThreadChanged(null));
  }, [dispatch, push, visibleThreadId]);

  useEffect(() => {
    if (visibleThreadId && isOnline && fetchedAt && lastReadId.current !== lastReceivedId) {
      lastReadId.current = lastReceivedId;
      // After a failure, the next fetch of the messages repeats the request.
      dispatch(threadsApi.endpoints.markThreadRead.initiate(visibleThreadId, { track: false }))
        .unwrap()
        .catch(() => (lastReadId.current = undefined));
    }
  }, [dispatch, fetchedAt, isOnline, lastReceivedId, visibleThreadId]);
}
