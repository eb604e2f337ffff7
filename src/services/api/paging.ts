import type { InfiniteData } from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  next_cursor?: string | null;
}

/** The `useInfiniteQuery` options for a list whose pages are `{items, next_cursor}`. */
export const cursorPaging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (lastPage: Page<unknown>): string | undefined =>
    lastPage.next_cursor ?? undefined,
};

/** Joins the items of all loaded pages. It also serves as a query's `select` option. */
export function flattenPages<Item>(
  data: InfiniteData<Page<Item>, unknown> | undefined,
): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}
