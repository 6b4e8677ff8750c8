import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import { getPriceCalendar, type PriceCalendar, type SearchCriteria } from '../../../api/generated';
import { queryClient } from '../../store/queryCache';

const QUERY_KEY = 'priceCalendar';

/** Loads every date whatever the dates in `criteria`, so that changing them needs no request. */
export function usePriceCalendar(
  criteria: SearchCriteria,
  isEnabled = true,
): UseQueryResult<PriceCalendar> {
  const query = { ...criteria, dateFrom: undefined, dateTo: undefined, sort: undefined };
  return useQuery({
    queryKey: [QUERY_KEY, query],
    queryFn: ({ signal }) => getResponseData(getPriceCalendar({ query, signal })),
    // By default only the fields read so far cause a render, and a sheet's content mounts later.
    notifyOnChangeProps: 'all',
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
}

export function invalidatePriceCalendars(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [QUERY_KEY] });
}
