import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useIsSignedIn } from '../../store/session';
import { useIsOnline } from '../common/useIsOnline';

/** True while the app is signed in, online and in the foreground. */
export function useCanSync(): boolean {
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return isSignedIn && isOnline && isInForeground;
}
