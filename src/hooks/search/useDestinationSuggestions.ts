import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import { searchDestinations, type DestinationSummary } from '../../../api/generated';

/** Returns the matches of `query`, or the popular destinations when it is empty. */
export function useDestinationSuggestions(query: string): UseQueryResult<DestinationSummary[]> {
  return useQuery({
    queryKey: ['destinationSuggestions', query],
    queryFn: async ({ signal }) =>
      (await getResponseData(searchDestinations({ query: { query }, signal }))).items,
    placeholderData: keepPreviousData,
  });
}
