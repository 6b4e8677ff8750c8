import { screen } from '@testing-library/react-native';

import { CHECKED_AT, createNumberedOffer, createPricedFavourite } from './fixtures/favourites';
import { mockApi } from './renderApp';
import { listRequestBodies } from './requests';
import type {
  Favourite,
  FavouritePricesRequest,
  FavouriteSyncRequest,
  PricedFavourite,
} from '../../api/generated';
import { addFavourite, getFavourites } from '../store/favourites';
import { DEFAULT_PARTY } from '../utils/party';

export const PRICES_PATH = '/favourites/prices';
export const SYNC_PATH = '/me/favourites/sync';

/** Prices each requested departure at 1,600.00, unless `overridesById` changes it. */
export function mockPrices(overridesById: Record<number, Partial<PricedFavourite>> = {}) {
  mockApi.onPost(PRICES_PATH).reply(({ data }) => {
    const items = (JSON.parse(data) as FavouritePricesRequest).items.map(({ departureId }) =>
      createPricedFavourite(departureId, overridesById[departureId]),
    );
    return [200, { checkedAt: CHECKED_AT, items, unknownDepartureIds: [] }];
  });
}

/** Answers both a read and a sync with `items`. */
export function mockAccountList(items: Favourite[], refusedDepartureIds: number[] = []) {
  mockApi.onGet('/me/favourites').reply(200, { items });
  mockApi.onPost(SYNC_PATH).reply(200, { items, refusedDepartureIds });
}

export function listSyncRequests(): Required<FavouriteSyncRequest>[] {
  return listRequestBodies(SYNC_PATH);
}

export function listPriceRequests(): FavouritePricesRequest[] {
  return listRequestBodies(PRICES_PATH);
}

/** Saves departures 1 to `count`, so that the list shows them in that order. */
export function saveOffers(count: number) {
  for (let departureId = count; departureId > 0; departureId--) {
    addFavourite(createNumberedOffer(departureId), DEFAULT_PARTY);
  }
}

export function listStoredIds() {
  return getFavourites().map(({ departureId }) => departureId);
}

export function getSaveButton(departureId: number) {
  return screen.getByLabelText(`Salva nei preferiti: Hotel ${departureId}`);
}

export function getRemoveButton(departureId: number) {
  return screen.getByLabelText(`Rimuovi dai preferiti: Hotel ${departureId}`);
}
