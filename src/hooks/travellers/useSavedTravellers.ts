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

type ListChange = (travellers: Traveller[]) => Traveller[];

async function fetchSavedTravellers(signal?: AbortSignal): Promise<Traveller[]> {
  return (await getResponseData(listSavedTravellers({ signal }))).items;
}

/** The account's saved travellers, those of the latest booking first. */
export function useSavedTravellers(): UseQueryResult<Traveller[]> {
  return useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: SAVED_TRAVELLERS_QUERY_KEY,
    queryFn: ({ signal }) => fetchSavedTravellers(signal),
    enabled: useIsSignedIn(),
  });
}

export function invalidateSavedTravellers(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: SAVED_TRAVELLERS_QUERY_KEY });
}

/** Applies a change to the server's list: the cached one may lack what another phone saved. */
export function useUpdateSavedTravellers(): UseMutationResult<Traveller[], Error, ListChange> {
  return useMutation({
    mutationFn: async (applyChange) => {
      const items = applyChange(await fetchSavedTravellers());
      return (await getResponseData(replaceSavedTravellers({ body: { items } }))).items;
    },
    onSuccess: (travellers) => queryClient.setQueryData(SAVED_TRAVELLERS_QUERY_KEY, travellers),
  });
}
