import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { getResponseData, getServerUrl } from '../../../api/client';
import { priceFavourites } from '../../../api/generated';
import {
  findSnapshot,
  getFavourites,
  removeFavourite,
  storeSnapshots,
} from '../../store/favourites';
import { ACCOUNT_QUERY_KEY, queryClient } from '../../store/queryCache';
import { createSnapshots, getSelection } from '../../utils/favourites/favouriteSnapshots';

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

/** Refreshes the snapshots whenever the screen gains focus. The result is the request's state. */
export function useFavouritePrices(): UseQueryResult<null> {
  return useQuery({ ...pricesQuery, subscribed: useIsFocused() });
}

function listPictureUrls(): string[] {
  const pictures = getFavourites().map((item) => findSnapshot(item)?.offer.property.picture);
  const urls = pictures.flatMap((picture) => (picture ? [getServerUrl(picture.cardPath)] : []));
  return [...new Set(urls)];
}

/** Stores what the list needs to open offline: its prices and its pictures. */
export async function prefetchFavourites(): Promise<void> {
  // A request in flight was made for an earlier list.
  await queryClient.cancelQueries(pricesQuery);
  await queryClient.prefetchQuery(pricesQuery);
  await Promise.allSettled(listPictureUrls().map((url) => Image.prefetch(url, 'disk')));
}
