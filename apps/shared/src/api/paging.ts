export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** RTK Query's infiniteQueryOptions for every list. The page parameter is the cursor. */
export const cursorPaging = {
  initialPageParam: '',
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
};

export function flattenPages<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}
