import { getSelectionKey, type OfferSnapshot, type OfferSnapshots } from './favouriteSnapshots';
import type { Favourite, Offer, PricedFavourite, UnbookableReason } from '../../../api/generated';

export const FAVOURITE_SORTS = ['saved', 'price', 'departure'] as const;
export type FavouriteSort = (typeof FAVOURITE_SORTS)[number];

export type FavouriteEntry = OfferSnapshot & { favourite: Favourite };
export type PricedEntry = Omit<FavouriteEntry, 'offer'> & { offer: PricedFavourite };
type SavedOffer = OfferSnapshot['offer'];

/** Omits the favourites that have no snapshot yet. */
export function buildEntries(favourites: Favourite[], snapshots: OfferSnapshots): FavouriteEntry[] {
  return favourites.flatMap((favourite) => {
    const snapshot = snapshots[getSelectionKey(favourite)];
    return snapshot ? [{ ...snapshot, favourite }] : [];
  });
}

export function isPricedEntry(entry: FavouriteEntry): entry is PricedEntry {
  return 'flights' in entry.offer;
}

export function getUnbookableReason(offer: SavedOffer): UnbookableReason | null {
  return 'unbookableReason' in offer ? offer.unbookableReason : null;
}

/** The server omits the prices and the room name only together with a reason. */
export function getBookableOffer(offer: SavedOffer): Offer | undefined {
  return getUnbookableReason(offer) ? undefined : (offer as Offer);
}

export function isBookableEntry({ offer }: FavouriteEntry): boolean {
  return getUnbookableReason(offer) === null;
}

const SORT_KEY_GETTERS: Record<FavouriteSort, (entry: FavouriteEntry) => number> = {
  saved: ({ favourite }) => -Date.parse(favourite.savedAt),
  price: ({ offer }) => offer.totalCents ?? 0,
  departure: ({ offer }) => Date.parse(offer.date),
};

/** By price or departure, the entries that cannot be booked come last. */
export function sortEntries(entries: FavouriteEntry[], sort: FavouriteSort): FavouriteEntry[] {
  const getSortKey = SORT_KEY_GETTERS[sort];
  const sorted = [...entries].sort((first, second) => getSortKey(first) - getSortKey(second));
  if (sort === 'saved') {
    return sorted;
  }
  return [...sorted.filter(isBookableEntry), ...sorted.filter((entry) => !isBookableEntry(entry))];
}

export function findOldestCheckTime(entries: FavouriteEntry[]): string | undefined {
  const checkTimes = entries.map(({ checkedAt }) => checkedAt);
  return checkTimes.sort((first, second) => Date.parse(first) - Date.parse(second))[0];
}
