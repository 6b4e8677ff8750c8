import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import {
  suggestCriteria,
  type CriteriaSuggestion,
  type SearchCriteria,
} from '../../../api/generated';

/** The smallest change that gives `criteria` a match, or null when no room fits the party. */
export function useSuggestion(criteria: SearchCriteria): UseQueryResult<CriteriaSuggestion | null> {
  return useQuery({
    queryKey: ['suggestion', criteria],
    queryFn: ({ signal }) => getResponseData(suggestCriteria({ body: criteria, signal })),
    select: ({ suggestion }) => suggestion,
  });
}
