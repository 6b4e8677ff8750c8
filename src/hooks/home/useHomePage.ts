import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getResponseData } from '../../../api/client';
import { getHome } from '../../../api/generated';
import { OFFLINE_QUERY_OPTIONS, queryClient } from '../../store/queryCache';
import { useLastParty } from '../../store/search';
import {
  advanceHomePage,
  demoteRepeatedProperties,
  type PricedHomePage,
} from '../../utils/home/homePage';
import { isSameParty, type Party } from '../../utils/party';

// The party is in the data and not in the key: storage holds one page, which stays readable
// offline after the party changes.
const HOME_QUERY_KEY = ['home'];

async function fetchHomePage(party: Party, signal: AbortSignal): Promise<PricedHomePage> {
  const page = await getResponseData(getHome({ query: party, signal }));
  const sections = demoteRepeatedProperties(page.sections);
  return { ...page, sections, party, fetchedAt: new Date().toISOString() };
}

/** Returns the cached page at once, and reprices it for the last searched party. */
export function useHomePage(): UseQueryResult<PricedHomePage> {
  const party = useLastParty();
  const isFocused = useIsFocused();
  const query = useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: HOME_QUERY_KEY,
    queryFn: ({ signal }) => fetchHomePage(party, signal),
    select: advanceHomePage,
    // Home never unmounts. Subscribing again on focus refetches stale prices.
    subscribed: isFocused,
  });
  const { data, refetch } = query;
  const hasOutdatedParty = data !== undefined && !isSameParty(data.party, party);

  useEffect(() => {
    if (hasOutdatedParty) {
      void refetch();
    }
  }, [hasOutdatedParty, party, refetch]);

  return query;
}

export function invalidateHomePage(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: HOME_QUERY_KEY });
}
