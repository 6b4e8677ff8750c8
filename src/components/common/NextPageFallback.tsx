import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryFallback } from './QueryFallback';

type Props = { query: UseInfiniteQueryResult; skeleton: ReactNode };

/** The footer of a paged list: the offline, error or loading state of its next page. */
export function NextPageFallback({ query, skeleton }: Props): ReactNode {
  const nextPageQuery = {
    error: query.isFetchNextPageError && !query.isFetching ? query.error : null,
    isPaused: query.isPaused,
    refetch: query.fetchNextPage,
  };
  return query.hasNextPage && <QueryFallback isCompact query={nextPageQuery} skeleton={skeleton} />;
}
