import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import {
  getSearchOptions,
  listAirports,
  type AirportSummary,
  type SearchCriteria,
  type SearchOptions,
} from '../../../api/generated';

/** The night counts and airports that have bookable departures to the destination. */
export function useSearchOptions({
  destinationId = null,
  region = null,
}: SearchCriteria): UseQueryResult<SearchOptions> {
  const query = { destinationId, region };
  return useQuery({
    queryKey: ['searchOptions', query],
    queryFn: ({ signal }) => getResponseData(getSearchOptions({ query, signal })),
  });
}

export function useAirports(): UseQueryResult<AirportSummary[]> {
  return useQuery({
    queryKey: ['airports'],
    queryFn: async ({ signal }) => (await getResponseData(listAirports({ signal }))).items,
  });
}
