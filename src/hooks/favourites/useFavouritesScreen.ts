import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useComparisonSelection, type ComparisonSelection } from './useComparisonSelection';
import { useFavouriteEntries } from './useFavouriteEntries';
import { useFavouritePrices } from './useFavouritePrices';
import { invalidateFavourites, useFavouritesQuery } from './useFavouritesSync';
import { useFavouriteCount, useHasQueuedChanges } from '../../store/favourites';
import { useIsSignedIn } from '../../store/session';
import {
  sortEntries,
  type FavouriteEntry,
  type FavouriteSort,
} from '../../utils/favourites/favouriteEntries';

type FavouritesScreenState = {
  entries: FavouriteEntry[];
  selection: ComparisonSelection;
  sort: FavouriteSort;
  onChangeSort: (sort: FavouriteSort) => void;
  pricesQuery: UseQueryResult;
  /** The query that explains an empty `entries`, unless there are no favourites. */
  pendingQuery: UseQueryResult | undefined;
  /** True while the account's queued changes wait for a connection or a retry. */
  hasDelayedChanges: boolean;
  refreshList: () => Promise<{ error: unknown }>;
};

export function useFavouritesScreen(): FavouritesScreenState {
  const [sort, onChangeSort] = useState<FavouriteSort>('saved');
  const unsortedEntries = useFavouriteEntries();
  const entries = useMemo(() => sortEntries(unsortedEntries, sort), [unsortedEntries, sort]);
  const selection = useComparisonSelection(entries);
  const pricesQuery = useFavouritePrices();
  const listQuery = useFavouritesQuery();
  const hasFavourites = useFavouriteCount() > 0;
  const isListUnknown = useIsSignedIn() && listQuery.data === undefined;
  const pendingListQuery = isListUnknown ? listQuery : undefined;
  const hasDelayedChanges =
    useHasQueuedChanges() && (listQuery.isPaused || listQuery.failureCount > 0);

  function refreshList(): Promise<{ error: unknown }> {
    // Not awaited: with queued changes it retries until it succeeds.
    void invalidateFavourites();
    return pricesQuery.refetch();
  }

  return {
    entries,
    selection,
    sort,
    onChangeSort,
    pricesQuery,
    pendingQuery: hasFavourites ? pricesQuery : pendingListQuery,
    hasDelayedChanges,
    refreshList,
  };
}
