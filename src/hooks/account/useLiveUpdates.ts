import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { subscribeToLiveEvents } from './liveConnection';
import { useCanSync } from './useCanSync';
import type { LiveEvent } from '../../../api/generated';
import { ACCOUNT_QUERY_KEY, queryClient } from '../../store/queryCache';
import { expireSession, useSessionStore } from '../../store/session';
import { invalidateBookings } from '../bookings/useBookings';
import { invalidateFavourites } from '../favourites/useFavouritesSync';
import { invalidateSupportThread } from '../support/useSupportThread';

function invalidateAccountQueries(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [ACCOUNT_QUERY_KEY] });
}

async function handleLiveEvent({ type }: LiveEvent): Promise<void> {
  switch (type) {
    // Events are not replayed, so anything may have changed while the socket was closed.
    case 'ready':
      return invalidateAccountQueries();
    case 'booking_changed':
      return invalidateBookings();
    case 'support_message':
      return invalidateSupportThread();
    case 'favourites_changed':
      return invalidateFavourites();
  }
}

/** Does not wait for `ready`, because some networks block WebSockets. */
function handleFocusChange(isInForeground: boolean): void {
  if (isInForeground) {
    void invalidateAccountQueries();
  }
}

/** Refetches the account's data when the server reports a change or the app is reopened. */
export function useLiveUpdates(): void {
  const token = useSessionStore((state) => state.token);
  const canSync = useCanSync();

  useEffect(() => focusManager.subscribe(handleFocusChange), []);
  useEffect(() => {
    if (canSync && token) {
      return subscribeToLiveEvents({
        token,
        onEvent: handleLiveEvent,
        onUnauthorized: expireSession,
      });
    }
  }, [canSync, token]);
}
