import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import { getTerms, type TermsDetail } from '../../../api/generated';
import { OFFLINE_QUERY_OPTIONS } from '../../store/queryCache';

/** The terms of `version`, with the entry requirements of `countryCode`. */
export function useTerms(version: number, countryCode: string): UseQueryResult<TermsDetail> {
  const query = { version, countryCode };
  return useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: ['terms', query],
    queryFn: ({ signal }) => getResponseData(getTerms({ query, signal })),
  });
}
