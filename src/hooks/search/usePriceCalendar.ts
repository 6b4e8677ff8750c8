import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import { getPriceCalendar, type PriceCalendar, type SearchCriteria } from '../../../api/generated';

/** Loads every date whatever the dates in `criteria`, so that changing them needs no request. */
export function usePriceCalendar(
  criteria: SearchCriteria,
  isEnabled = true,
): UseQueryResult<PriceCalendar> {
  const query = { ...criteria, dateFrom: undefined, dateTo: undefined, sort: undefined };
  return useQuery({
    queryKey: ['priceCalendar', query],
    queryFn: ({ signal }) => getResponseData(getPriceCalendar({ query, signal })),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
}
