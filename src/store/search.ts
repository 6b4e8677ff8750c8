import { useShallow } from 'zustand/react/shallow';

import { createPersistedStore } from './createPersistedStore';
import type { DestinationSummary, SearchCriteria } from '../../api/generated';
import type { IsoDate } from '../utils/dates';
import { DEFAULT_PARTY, type Party } from '../utils/party';
import { getDestinationKey, getParty } from '../utils/search/searchCriteria';
import {
  changeCriteria,
  changeDestination,
  createSearch,
  removePastDates,
  type Search,
} from '../utils/search/searches';

const MAX_RECENT_DESTINATION_COUNT = 3;

/** The search in the form, and those submitted before. */
type SearchState = Search & {
  lastSearch: Search | null;
  recentDestinations: DestinationSummary[];
};

export const useSearchStore = createPersistedStore<SearchState>({
  name: 'search',
  version: 1,
  scope: 'device',
  initialState: {
    ...createSearch(DEFAULT_PARTY),
    lastSearch: null,
    recentDestinations: [],
  },
});

export function useLastParty(): Party {
  return useSearchStore(useShallow(({ lastSearch }) => getParty(lastSearch?.criteria ?? {})));
}

export function fillSearchForm(search: Search): void {
  useSearchStore.setState(search);
}

export function updateCriteria(changes: SearchCriteria): void {
  useSearchStore.setState((state) => changeCriteria(state, changes));
}

export function setDestination(destination: DestinationSummary | null): void {
  useSearchStore.setState((state) => changeDestination(state, destination));
}

/** Records `search` as the one to resume, and as the starting point of the form. */
export function saveSearch(search: Search): void {
  const { destination } = search;
  useSearchStore.setState(({ recentDestinations }) => ({
    ...search,
    lastSearch: search,
    recentDestinations: destination
      ? prependDestination(recentDestinations, destination)
      : recentDestinations,
  }));
}

export function expireSearchDates(today: IsoDate): void {
  useSearchStore.setState((state) => ({
    ...removePastDates(state, today),
    lastSearch: state.lastSearch && removePastDates(state.lastSearch, today),
  }));
}

function prependDestination(
  destinations: DestinationSummary[],
  destination: DestinationSummary,
): DestinationSummary[] {
  const key = getDestinationKey(destination);
  const otherDestinations = destinations.filter((other) => getDestinationKey(other) !== key);
  return [destination, ...otherDestinations].slice(0, MAX_RECENT_DESTINATION_COUNT);
}
