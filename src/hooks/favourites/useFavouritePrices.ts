import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import { priceFavourites } from '../../../api/generated';
import { getFavourites, removeFavourite, storeSnapshots } from '../../store/favourites';
import { ACCOUNT_QUERY_KEY, queryClient } from '../../store/queryCache';
import { createSnapshots, getSelection } from '../../utils/favouriteSnapshots';

/** Prices every favourite in one request, and stores the result as their snapshots. */
async function refreshSnapshots(signal: AbortSignal): Promise<null> {
  const items = getFavourites().map(getSelection);
  if (items.length > 0) {
    const prices = await getResponseData(priceFavourites({ body: { items }, signal }));
    getFavourites()
      .filter(({ departureId }) => prices.unknownDepartureIds.includes(departureId))
      .forEach(removeFavourite);
    storeSnapshots(createSnapshots(items, prices));
  }
  return null;
}

const pricesQuery = queryOptions({
  queryKey: [ACCOUNT_QUERY_KEY, 'favouritePrices'],
  queryFn: ({ signal }) => refreshSnapshots(signal),
  staleTime: 0,
});

/** Refreshes the snapshots while mounted. The result holds only the state of the request. */
export function useFavouritePrices(): UseQueryResult<null> {
  return useQuery(pricesQuery);
}

/** Replaces a request in flight, which was made for an earlier list. */
export async function prefetchFavouritePrices(): Promise<void> {
  await queryClient.cancelQueries(pricesQuery);
  await queryClient.prefetchQuery(pricesQuery);
}
