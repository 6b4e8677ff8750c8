import { useState } from 'react';

import type { DestinationPage, SearchCriteria } from '../../../api/generated';
import { useLastParty } from '../../store/search';
import { getDestinationCriteria } from '../../utils/search/searchCriteria';
import { useOffers, type OffersQuery } from '../search/useOffers';

export type DestinationOffers = {
  page: DestinationPage;
  criteria: SearchCriteria;
  onChange: (changes: SearchCriteria) => void;
  query: OffersQuery;
};

/** The cheapest offer of each property of `page`, on any date, for the last searched party. */
export function useDestinationOffers(page: DestinationPage): DestinationOffers {
  const party = useLastParty();
  const [criteria, setCriteria] = useState<SearchCriteria>({
    ...getDestinationCriteria(page),
    ...party,
  });
  return {
    page,
    criteria,
    onChange: (changes) => setCriteria((current) => ({ ...current, ...changes })),
    query: useOffers(criteria),
  };
}
