import type { UseInfiniteQueryResult } from '@tanstack/react-query';

export const PAGE_SIZE = 20;

/** Spread into an infinite query whose page parameter is an offset, with `PAGE_SIZE` as limit. */
export const OFFSET_PAGING_OPTIONS = {
  initialPageParam: 0,
  getNextPageParam: ({ totalCount }: { totalCount: number }, _pages: unknown, offset: number) =>
    offset + PAGE_SIZE < totalCount ? offset + PAGE_SIZE : undefined,
};

/** Call at the end of a list. A page that failed waits for the retry button instead. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
    void query.fetchNextPage();
  }
}
