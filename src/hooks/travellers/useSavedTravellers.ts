import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import {
  listSavedTravellers,
  replaceSavedTravellers,
  type Traveller,
} from '../../../api/generated';
import { ACCOUNT_QUERY_KEY, OFFLINE_QUERY_OPTIONS, queryClient } from '../../store/queryCache';
import { useIsSignedIn } from '../../store/session';

const SAVED_TRAVELLERS_QUERY_KEY = [ACCOUNT_QUERY_KEY, 'travellers'];

/** The account's saved travellers, those of the latest booking first. */
export function useSavedTravellers(): UseQueryResult<Traveller[]> {
  return useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: SAVED_TRAVELLERS_QUERY_KEY,
    queryFn: async ({ signal }) => (await getResponseData(listSavedTravellers({ signal }))).items,
    enabled: useIsSignedIn(),
  });
}

export function invalidateSavedTravellers(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: SAVED_TRAVELLERS_QUERY_KEY });
}

/** Replaces the whole list of saved travellers. */
export function useReplaceSavedTravellers(): UseMutationResult<Traveller[], Error, Traveller[]> {
  return useMutation({
    mutationFn: async (items) =>
      (await getResponseData(replaceSavedTravellers({ body: { items } }))).items,
    onSuccess: (travellers) => queryClient.setQueryData(SAVED_TRAVELLERS_QUERY_KEY, travellers),
  });
}
