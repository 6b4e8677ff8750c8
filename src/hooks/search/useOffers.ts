import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import {
  searchDepartures,
  type Offer,
  type OfferPage,
  type SearchCriteria,
} from '../../../api/generated';
import { queryClient } from '../../store/queryCache';
import type { Party } from '../../utils/party';
import { getParty } from '../../utils/search/searchCriteria';
import { OFFSET_PAGING_OPTIONS, PAGE_SIZE } from '../common/paging';

const OFFERS_QUERY_KEY = 'offers';

type LoadedPage = OfferPage & { criteria: SearchCriteria };

/** `criteria` and `party` are those of `offers`, which stay visible while a new search loads. */
export type OfferResults = {
  offers: Offer[];
  totalCount: number;
  criteria: SearchCriteria;
  party: Party;
};

export type OffersQuery = UseInfiniteQueryResult<OfferResults>;

function mergePages({ pages }: InfiniteData<LoadedPage>): OfferResults {
  const { totalCount = 0, criteria = {} } = pages.at(-1) ?? {};
  // A price that changes between two requests can move a property to a later page.
  const offersByPropertyId = new Map(
    pages.flatMap(({ items }) => items).map((offer) => [offer.property.id, offer]),
  );
  const offers = [...offersByPropertyId.values()];
  return { offers, totalCount, criteria, party: getParty(criteria) };
}

export function useOffers(criteria: SearchCriteria): OffersQuery {
  return useInfiniteQuery({
    queryKey: [OFFERS_QUERY_KEY, 'pages', criteria],
    queryFn: async ({ pageParam: offset, signal }): Promise<LoadedPage> => {
      const query = { ...criteria, limit: PAGE_SIZE, offset };
      return { ...(await getResponseData(searchDepartures({ query, signal }))), criteria };
    },
    ...OFFSET_PAGING_OPTIONS,
    select: mergePages,
    placeholderData: keepPreviousData,
  });
}

export function useOfferCount(criteria: SearchCriteria, isEnabled = true): UseQueryResult<number> {
  return useQuery({
    queryKey: [OFFERS_QUERY_KEY, 'count', criteria],
    queryFn: async ({ signal }) => {
      const query = { ...criteria, limit: 1 };
      return (await getResponseData(searchDepartures({ query, signal }))).totalCount;
    },
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
}

export function invalidateOffers(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [OFFERS_QUERY_KEY] });
}

/** Offline, the previous search's offers would stay under the new criteria indefinitely. */
export function getVisibleResults(query: OffersQuery): OfferResults | undefined {
  return query.isPlaceholderData && query.isPaused ? undefined : query.data;
}
