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

/** Reloads the departure for every party, once its price or availability is known to differ. */
export function invalidateDeparture(departureId: number): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [DEPARTURE_QUERY_KEY, departureId] });
}
