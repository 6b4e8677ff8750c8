import { useShallow } from 'zustand/react/shallow';

import { createPersistedStore } from './createPersistedStore';
import type { AssumedField, DestinationSummary, SearchCriteria } from '../../api/generated';
import { DEFAULT_PARTY, type Party } from '../utils/party';
import {
  getDestinationCriteria,
  getDestinationKey,
  getParty,
  type Search,
} from '../utils/searchCriteria';

const MAX_RECENT_DESTINATION_COUNT = 3;

type SearchState = Search & {
  /** The fields whose value the assistant assumed and the traveller has not yet changed. */
  assumedFields: AssumedField[];
  /** The search that Results last showed. Edits of the form reach it on submission. */
  lastSearch: Search | null;
  recentDestinations: DestinationSummary[];
};

export const useSearchStore = createPersistedStore<SearchState>({
  name: 'search',
  version: 1,
  scope: 'device',
  initialState: {
    criteria: DEFAULT_PARTY,
    destination: null,
    assumedFields: [],
    lastSearch: null,
    recentDestinations: [],
  },
});

export function useLastParty(): Party {
  return useSearchStore(useShallow(({ lastSearch }) => getParty(lastSearch?.criteria ?? {})));
}

export function updateCriteria(changes: SearchCriteria): void {
  useSearchStore.setState((state) => {
    const criteria = { ...state.criteria, ...changes };
    return {
      criteria,
      destination: criteria.destinationId || criteria.region ? state.destination : null,
      assumedFields: state.assumedFields.filter((field) => !(field in changes)),
    };
  });
}

export function setDestination(destination: DestinationSummary | null): void {
  // Areas and exclusions are parts of the previous destination.
  updateCriteria({ ...getDestinationCriteria(destination), area: [], excludedDestinationIds: [] });
  useSearchStore.setState({ destination });
}

/** Applies `changes`, and records the result as the last search. */
export function submitSearch(changes: SearchCriteria = {}): void {
  updateCriteria(changes);
  useSearchStore.setState(({ criteria, destination, recentDestinations }) => ({
    lastSearch: { criteria, destination },
    recentDestinations: destination
      ? prependDestination(recentDestinations, destination)
      : recentDestinations,
  }));
}

/** Replaces the whole search. */
export function startSearch(
  criteria: SearchCriteria,
  destination: DestinationSummary | null = null,
  assumedFields: AssumedField[] = [],
): void {
  useSearchStore.setState({ criteria, destination, assumedFields });
  submitSearch();
}

function prependDestination(
  destinations: DestinationSummary[],
  destination: DestinationSummary,
): DestinationSummary[] {
  const key = getDestinationKey(destination);
  const otherDestinations = destinations.filter((other) => getDestinationKey(other) !== key);
  return [destination, ...otherDestinations].slice(0, MAX_RECENT_DESTINATION_COUNT);
}
