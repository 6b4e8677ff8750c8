import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import { getSupportContacts, type SupportContacts } from '../../../api/generated';
import { OFFLINE_QUERY_OPTIONS } from '../../store/queryCache';

const STALE_TIME_MS = 60 * 60 * 1000;

export function useSupportContacts(): UseQueryResult<SupportContacts> {
  return useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: ['supportContacts'],
    queryFn: ({ signal }) => getResponseData(getSupportContacts({ signal })),
    staleTime: STALE_TIME_MS,
  });
}
