import { useGetUnreadSummaryQuery } from '../store/endpoints/threads';
import { useAppSelector } from '../store/hooks';
import { selectUserId } from '../store/slices/session';

export function useUnreadMessageCount(): number {
  const { messageCount } = useGetUnreadSummaryQuery(undefined, {
    skip: !useAppSelector(selectUserId),
    selectFromResult: ({ currentData }) => ({ messageCount: currentData?.messageCount ?? 0 }),
  });
  return messageCount;
}
