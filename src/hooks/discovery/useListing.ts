import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import {
  listExperiences,
  listTours,
  type ExperiencePage,
  type ExperienceSummary,
  type ListingCountry,
  type Region,
  type TourPage,
  type TourSummary,
} from '../../../api/generated';
import { OFFSET_PAGING_OPTIONS, PAGE_SIZE } from '../common/paging';

const LIST_FUNCTIONS = { experiences: listExperiences, tours: listTours };

export type ListingKind = keyof typeof LIST_FUNCTIONS;
export type ListingItem = ExperienceSummary | TourSummary;
type ListingPage = ExperiencePage | TourPage;
type Listing = { items: ListingItem[]; countries: ListingCountry[] };

function mergePages({ pages }: InfiniteData<ListingPage>): Listing {
  return {
    items: pages.flatMap<ListingItem>((page) => page.items),
    countries: pages[0]?.countries ?? [],
  };
}

/** The experiences or the tours of one country, or of a whole region. */
export function useListing(
  kind: ListingKind,
  scope: { countryCode: string } | { region: Region },
): UseInfiniteQueryResult<Listing> {
  return useInfiniteQuery({
    queryKey: ['listing', kind, scope],
    queryFn: ({ pageParam: offset, signal }) => {
      const query = { ...scope, limit: PAGE_SIZE, offset };
      return getResponseData<ListingPage>(LIST_FUNCTIONS[kind]({ query, signal }));
    },
    ...OFFSET_PAGING_OPTIONS,
    select: mergePages,
    placeholderData: keepPreviousData,
  });
}
