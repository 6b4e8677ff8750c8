import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import { getSupportThread, type SupportThread } from '../../../api/generated';
import { ACCOUNT_QUERY_KEY, OFFLINE_QUERY_OPTIONS } from '../../store/queryCache';
import { useIsSignedIn } from '../../store/session';

const THREAD_QUERY_KEY = [ACCOUNT_QUERY_KEY, 'support'];

export function useSupportThread(): UseQueryResult<SupportThread> {
  return useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: THREAD_QUERY_KEY,
    queryFn: ({ signal }) => getResponseData(getSupportThread({ signal })),
    enabled: useIsSignedIn(),
  });
}
