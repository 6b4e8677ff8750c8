import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import { searchDestinations, type DestinationSummary } from '../../../api/generated';

/** `query` is that of `items`, which stay visible while the next query loads. */
type Suggestions = { query: string; items: DestinationSummary[] };

/** Returns the matches of `query`, or the popular destinations when it is empty. */
export function useDestinationSuggestions(query: string): UseQueryResult<Suggestions> {
  return useQuery({
    queryKey: ['destinationSuggestions', query],
    queryFn: async ({ signal }) => {
      const { items } = await getResponseData(searchDestinations({ query: { query }, signal }));
      return { query, items };
    },
    placeholderData: keepPreviousData,
  });
}
