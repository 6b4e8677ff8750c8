import type {
  Favourite,
  FavouriteAddition,
  FavouriteChange,
  FavouriteSyncRequest,
} from '../../../api/generated';

export const MAX_FAVOURITE_COUNT = 200;

/** Holds at most one change for each departure: the latest. */
export type ChangeQueue = Required<FavouriteSyncRequest>;
export type NewFavourite = Omit<FavouriteAddition, 'changedAt'>;

export type FavouritesState = {
  /** The server's last list with `queue` applied. A guest's list is all queued additions. */
  favourites: Favourite[];
  /** The changes that the server has not acknowledged. */
  queue: ChangeQueue;
  lastChangeTimeMs: number;
};

export const EMPTY_FAVOURITES_STATE: FavouritesState = {
  favourites: [],
  queue: { additions: [], removals: [] },
  lastChangeTimeMs: 0,
};

type DepartureItem = { departureId: number };

export function findByDeparture<Item extends DepartureItem>(
  items: Item[],
  departureId: number,
): Item | undefined {
  return items.find((item) => item.departureId === departureId);
}

function omitDeparture<Item extends DepartureItem>(items: Item[], departureId: number): Item[] {
  return items.filter((item) => item.departureId !== departureId);
}

export function hasQueuedChanges({ additions, removals }: ChangeQueue): boolean {
  return additions.length > 0 || removals.length > 0;
}

/**
 * Returns `state` without the departure, and a change that is later than every known one. The
 * server keeps the latest change, and `nowMs` may be behind another phone's clock.
 */
function beginChange(
  state: FavouritesState,
  departureId: number,
  nowMs: number,
): [FavouritesState, FavouriteChange] {
  const current = findByDeparture(state.favourites, departureId);
  const knownTimeMs = Math.max(state.lastChangeTimeMs, current ? Date.parse(current.changedAt) : 0);
  const changeTimeMs = Math.max(nowMs, knownTimeMs + 1);
  const nextState = {
    favourites: omitDeparture(state.favourites, departureId),
    queue: {
      additions: omitDeparture(state.queue.additions, departureId),
      removals: omitDeparture(state.queue.removals, departureId),
    },
    lastChangeTimeMs: changeTimeMs,
  };
  return [nextState, { departureId, changedAt: new Date(changeTimeMs).toISOString() }];
}

export function applyAddition(
  state: FavouritesState,
  favourite: NewFavourite,
  nowMs: number,
): FavouritesState {
  const [nextState, change] = beginChange(state, favourite.departureId, nowMs);
  const addition = { ...favourite, ...change };
  nextState.favourites.unshift(addition);
  nextState.queue.additions.push(addition);
  return nextState;
}

export function applyRemoval(
  state: FavouritesState,
  { departureId, isGuest }: { departureId: number; isGuest: boolean },
  nowMs: number,
): FavouritesState {
  const [nextState, change] = beginChange(state, departureId, nowMs);
  // A guest's removal would delete the account's own copy at sign-in.
  if (!isGuest) {
    nextState.queue.removals.push(change);
  }
  return nextState;
}

/** Adopts the server's answer to `sentQueue`, and applies again the changes made since. */
export function applyServerList(
  state: FavouritesState,
  sentQueue: ChangeQueue,
  serverFavourites: Favourite[],
): FavouritesState {
  const additions = state.queue.additions.filter((change) => !sentQueue.additions.includes(change));
  const removals = state.queue.removals.filter((change) => !sentQueue.removals.includes(change));
  const changedIds = new Set([...additions, ...removals].map(({ departureId }) => departureId));
  const unchanged = serverFavourites.filter(({ departureId }) => !changedIds.has(departureId));
  return { ...state, favourites: [...additions, ...unchanged], queue: { additions, removals } };
}
