import { createPersistedStore } from './createPersistedStore';
import { isGuest } from './session';
import type { Favourite, Offer } from '../../api/generated';
import {
  applyAddition,
  applyRemoval,
  applyServerList,
  EMPTY_FAVOURITES_STATE,
  findByDeparture,
  hasQueuedChanges,
  type ChangeQueue,
  type FavouritesState,
  type NewFavourite,
} from '../utils/favourites/favouriteChanges';
import {
  getSelection,
  getSelectionKey,
  pickSnapshots,
  type OfferSnapshot,
  type OfferSnapshots,
} from '../utils/favourites/favouriteSnapshots';
import type { Party } from '../utils/party';

/** A guest's sign-in keeps the store, and its queue is the list to merge. */
export const useFavouritesStore = createPersistedStore<FavouritesState>({
  name: 'favourites',
  version: 1,
  scope: 'account',
  initialState: EMPTY_FAVOURITES_STATE,
});

/** Separate from the list, which is much smaller and is written after every sync. */
export const useSnapshotsStore = createPersistedStore<{ snapshots: OfferSnapshots }>({
  name: 'favouriteSnapshots',
  version: 1,
  scope: 'account',
  initialState: { snapshots: {} },
});

export function getFavourites(): Favourite[] {
  return useFavouritesStore.getState().favourites;
}

export function findSnapshot(favourite: Favourite): OfferSnapshot | undefined {
  return useSnapshotsStore.getState().snapshots[getSelectionKey(favourite)];
}

export function useIsFavourite(departureId: number): boolean {
  return useFavouritesStore(
    ({ favourites }) => findByDeparture(favourites, departureId) !== undefined,
  );
}

export function useFavouriteCount(): number {
  return useFavouritesStore(({ favourites }) => favourites.length);
}

export function useHasQueuedChanges(): boolean {
  return useFavouritesStore(({ queue }) => hasQueuedChanges(queue));
}

/** Also drops the snapshots of departures that are no longer favourites. */
export function storeSnapshots(newSnapshots: OfferSnapshots): void {
  useSnapshotsStore.setState(({ snapshots }) => ({
    snapshots: pickSnapshots({ ...snapshots, ...newSnapshots }, getFavourites()),
  }));
}

function insertFavourite(favourite: NewFavourite, snapshot: OfferSnapshot | undefined): void {
  useFavouritesStore.setState((state) => applyAddition(state, favourite, Date.now()));
  storeSnapshots({ [getSelectionKey(favourite)]: snapshot });
}

/** `party` is the party that `offer` was priced for. */
export function addFavourite(offer: Offer, party: Party): void {
  const savedAt = new Date().toISOString();
  const selection = getSelection({ ...offer, ...party });
  insertFavourite(
    { ...selection, savedTotalCents: offer.totalCents, savedAt, isGuestMerge: isGuest() },
    { offer, checkedAt: savedAt },
  );
}

/** Returns the function that restores the favourite, with its saved date and total. */
export function removeFavourite(favourite: Favourite): () => void {
  const snapshot = findSnapshot(favourite);
  const removal = { departureId: favourite.departureId, isGuest: isGuest() };
  useFavouritesStore.setState((state) => applyRemoval(state, removal, Date.now()));
  // Sent as a merge: the server refuses a plain addition to a list that a merge took past the limit.
  return () => insertFavourite({ ...favourite, isGuestMerge: true }, snapshot);
}

export function storeServerList(sentQueue: ChangeQueue, serverFavourites: Favourite[]): void {
  useFavouritesStore.setState((state) => applyServerList(state, sentQueue, serverFavourites));
}
