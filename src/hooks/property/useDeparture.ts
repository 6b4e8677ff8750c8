import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import { getDeparture, type DepartureDetail } from '../../../api/generated';
import { queryClient } from '../../store/queryCache';
import type { Party } from '../../utils/party';

const DEPARTURE_QUERY_KEY = 'departure';

/** The departure, with every option priced for the party. */
export function useDeparture(
  departureId: number,
  { adultCount, childAges }: Party,
): UseQueryResult<DepartureDetail> {
  const query = { adultCount, childAges };
  return useQuery({
    queryKey: [DEPARTURE_QUERY_KEY, departureId, query],
    queryFn: ({ signal }) =>
      getResponseData(getDeparture({ path: { departureId }, query, signal })),
  });
}

/** Reloads the departure for every party, when its price or availability may have changed. */
export function invalidateDeparture(departureId: number): Promise<void> {
  const queryKey = [DEPARTURE_QUERY_KEY, departureId];
  // A stale copy would be shown until its reload ends.
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  return queryClient.invalidateQueries({ queryKey });
}
