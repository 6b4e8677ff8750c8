import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { prefetchFavourites } from './useFavouritePrices';
import { getResponseData } from '../../../api/client';
import { listFavourites, syncFavourites, type FavouriteSyncResult } from '../../../api/generated';
import { i18n } from '../../i18n';
import {
  findSnapshot,
  getFavourites,
  storeServerList,
  useFavouritesStore,
  useHasQueuedChanges,
} from '../../store/favourites';
import { ACCOUNT_QUERY_KEY, OFFLINE_QUERY_OPTIONS, queryClient } from '../../store/queryCache';
import { getToken, useIsSignedIn } from '../../store/session';
import { showToast } from '../../store/toast';
import { computeBackoffDelay } from '../../utils/backoff';
import {
  hasQueuedChanges,
  MAX_FAVOURITE_COUNT,
  type ChangeQueue,
} from '../../utils/favourites/favouriteChanges';

const FAVOURITES_QUERY_KEY = [ACCOUNT_QUERY_KEY, 'favourites'];

function getQueue(): ChangeQueue {
  return useFavouritesStore.getState().queue;
}

async function sendQueue(queue: ChangeQueue, signal: AbortSignal): Promise<FavouriteSyncResult> {
  if (hasQueuedChanges(queue)) {
    return getResponseData(syncFavourites({ body: queue, signal }));
  }
  return { ...(await getResponseData(listFavourites({ signal }))), refusedDepartureIds: [] };
}

/** Repeats until the queue is empty, because the user may change it during a request. */
async function flushQueue(signal: AbortSignal): Promise<null> {
  do {
    const queue = getQueue();
    const { items, refusedDepartureIds } = await sendQueue(queue, signal);
    storeServerList(queue, items);
    if (refusedDepartureIds.length > 0) {
      const values = { count: refusedDepartureIds.length, limit: MAX_FAVOURITE_COUNT };
      showToast({ message: i18n.t('favourites.limit.refused', values) });
    }
  } while (hasQueuedChanges(getQueue()));

  // Favourites saved on another phone must open offline too.
  if (!getFavourites().every(findSnapshot)) {
    void prefetchFavourites();
  }
  return null;
}

/**
 * The state of the sync; `data` is undefined until the account's list has first arrived. It is a
 * query because the request is idempotent, and must run again on reconnection and invalidation.
 */
export function useFavouritesQuery(): UseQueryResult<null> {
  return useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: FAVOURITES_QUERY_KEY,
    queryFn: ({ signal }) => flushQueue(signal),
    enabled: useIsSignedIn(),
    staleTime: 0,
    retry: () => getToken() !== null && hasQueuedChanges(getQueue()),
    retryDelay: computeBackoffDelay,
  });
}

export function invalidateFavourites(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: FAVOURITES_QUERY_KEY });
}

/** Keeps the phone's list equal to the account's, and sends each change as soon as it can. */
export function useFavouritesSync(): void {
  useFavouritesQuery();
  const hasChanges = useHasQueuedChanges();

  useEffect(() => {
    if (hasChanges) {
      void invalidateFavourites();
    }
  }, [hasChanges]);
}
