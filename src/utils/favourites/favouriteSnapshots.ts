import { findByDeparture } from './favouriteChanges';
import type {
  FavouritePrices,
  FavouriteSelection,
  Offer,
  PricedFavourite,
} from '../../../api/generated';

/** The last known state of a favourite: the saved card, until the server has priced it. */
export type OfferSnapshot = { offer: Offer | PricedFavourite; checkedAt: string };

/** Keyed by `getSelectionKey`, so that a total is never shown beside another party or room. */
export type OfferSnapshots = Record<string, OfferSnapshot | undefined>;

export function getSelection({
  departureId,
  adultCount,
  childAges,
  roomCode,
  board,
}: FavouriteSelection): FavouriteSelection {
  return { departureId, adultCount, childAges, roomCode, board };
}

export function getSelectionKey(selection: FavouriteSelection): string {
  return Object.values(getSelection(selection)).join('/');
}

/** `prices` is the server's answer to `selections`. */
export function createSnapshots(
  selections: FavouriteSelection[],
  { items, checkedAt }: FavouritePrices,
): OfferSnapshots {
  return Object.fromEntries(
    selections.map((selection) => {
      const offer = findByDeparture(items, selection.departureId);
      return [getSelectionKey(selection), offer && { offer, checkedAt }];
    }),
  );
}

export function pickSnapshots(
  snapshots: OfferSnapshots,
  selections: FavouriteSelection[],
): OfferSnapshots {
  return Object.fromEntries(selections.map(getSelectionKey).map((key) => [key, snapshots[key]]));
}
