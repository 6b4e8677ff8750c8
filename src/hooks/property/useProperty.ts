import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import {
  getProperty,
  listPropertyDepartures,
  listReviews,
  type OfferList,
  type PropertyDetail,
  type ReviewPage,
} from '../../../api/generated';
import type { IsoDate } from '../../utils/dates';
import type { Party } from '../../utils/party';
import { OFFSET_PAGING_OPTIONS, PAGE_SIZE } from '../common/paging';

const PROPERTY_QUERY_KEY = 'property';

/** Stays pending while `propertyId` is undefined. */
export function useProperty(propertyId: string | undefined): UseQueryResult<PropertyDetail> {
  return useQuery({
    queryKey: [PROPERTY_QUERY_KEY, propertyId],
    queryFn: propertyId
      ? ({ signal }) => getResponseData(getProperty({ path: { propertyId }, signal }))
      : skipToken,
  });
}

/** The cheapest offer of each airport and night count on `date`. Stays pending while it is null. */
export function usePropertyOffers(
  propertyId: string,
  date: IsoDate | null,
  party: Party,
  isEnabled: boolean,
): UseQueryResult<OfferList> {
  return useQuery({
    queryKey: [PROPERTY_QUERY_KEY, propertyId, 'offers', date, party],
    enabled: isEnabled,
    queryFn: date
      ? ({ signal }) =>
          getResponseData(
            listPropertyDepartures({ path: { propertyId }, query: { ...party, date }, signal }),
          )
      : skipToken,
  });
}

/** `data` holds the reviews of every page loaded so far. */
export function useReviews(propertyId: string): UseInfiniteQueryResult<ReviewPage> {
  return useInfiniteQuery({
    queryKey: [PROPERTY_QUERY_KEY, propertyId, 'reviews'],
    queryFn: ({ pageParam: offset, signal }) =>
      getResponseData(
        listReviews({ path: { propertyId }, query: { limit: PAGE_SIZE, offset }, signal }),
      ),
    ...OFFSET_PAGING_OPTIONS,
    select: mergeReviewPages,
  });
}

function mergeReviewPages({ pages }: InfiniteData<ReviewPage>): ReviewPage {
  // A review published between two requests moves another one onto the next page too.
  const reviewsById = new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item]));
  return { totalCount: pages[0]?.totalCount ?? 0, items: [...reviewsById.values()] };
}
