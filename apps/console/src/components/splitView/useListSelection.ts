import { flattenPages, type Page } from '@dorobar/shared/api';
import { useEffect, useState } from 'react';
import { useLocation, useNavigate, useParams } from 'react-router';
import type { SectionName } from '../../sections';

/** Limits the pages that are loaded to find the item named in the URL. */
const MAX_LOOKUP_PAGE_COUNT = 25;

/** The part of an infinite query's result that a list needs. */
export interface ListQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

export interface ListSelectionOptions<Item> {
  section: SectionName;
  query: ListQuery<Item>;
  getId: (item: Item) => string;
}

export type ListSelection<Item> = ReturnType<typeof useListSelection<Item>>;

/** Keeps the selected item of a list in the URL. */
export function useListSelection<Item>({ section, query, getId }: ListSelectionOptions<Item>) {
  const { id: selectedId } = useParams();
  const { search } = useLocation();
  const navigate = useNavigate();
  // Compared by identity, so that an item which returns to the queue with the same id is shown.
  const [removedItems, setRemovedItems] = useState<Item[]>([]);
  const items = flattenPages(query.currentData).filter(item => !removedItems.includes(item));
  const selectedIndex = items.findIndex(item => getId(item) === selectedId);

  function getPath(item?: Item) {
    return (item ? `/${section}/${getId(item)}` : `/${section}`) + search;
  }

  /** Renders synchronously, so that a rapid second key press starts from the new selection. */
  function selectItem(item?: Item) {
    void navigate(getPath(item), { replace: true, flushSync: true });
  }

  /** Selects the next item, and hides the current one until the list is refetched without it. */
  async function removeSelectedItem() {
    const nextItem = items[selectedIndex + 1] ?? items[selectedIndex - 1];
    await navigate(getPath(nextItem), { replace: true });
    setRemovedItems([...removedItems, ...items.filter(item => getId(item) === selectedId)]);
  }

  return { items, selectedId, selectedIndex, getId, getPath, selectItem, removeSelectedItem };
}

/** Loads further pages while mounted. Returns whether the selected item may still arrive. */
export function useItemLookup(query: ListQuery<unknown>): boolean {
  const { currentData, error, isFetching, hasNextPage, fetchNextPage } = query;
  const pageCount = currentData?.pages.length ?? 0;
  const canLoadMore = hasNextPage && !error && pageCount < MAX_LOOKUP_PAGE_COUNT;

  useEffect(() => {
    if (canLoadMore && !isFetching) {
      fetchNextPage();
    }
  }, [canLoadMore, fetchNextPage, isFetching, pageCount]);

  return canLoadMore || pageCount === 0;
}
