import { useMemo } from 'react';
import { useGetLeaderboardInfiniteQuery } from '../../../store/endpoints/community';

const PODIUM_SIZE = 3;

/** leaderboard is the first page. rowQuery lists the entries below the podium. */
export function useLeaderboard(neighborhoodId: string) {
  const query = useGetLeaderboardInfiniteQuery(neighborhoodId, { refetchOnFocus: true });
  const pages = query.currentData?.pages;
  const currentData = useMemo(
    () =>
      pages && {
        pages: pages.map((page, index) =>
          index === 0 ? { ...page, items: page.items.slice(PODIUM_SIZE) } : page,
        ),
      },
    [pages],
  );
  return { leaderboard: pages?.[0], rowQuery: { ...query, currentData } };
}
