import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from '..';

export const connectivity: Connectivity = {
  addListener(listener) {
    // By default NetInfo polls a Google address on iOS. An unreachable server is reported by the
    // request that fails, so only the state of the network interface is needed.
    configure({ reachabilityShouldRun: () => false });
    // `isConnected` is null while the state is unknown.
    const removeNetworkListener = addEventListener((state) =>
      listener(state.isConnected !== false),
    );
    // iOS does not report changes that happen while the app is in the background.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void refresh();
      }
    });
    return () => {
      removeNetworkListener();
      appStateSubscription.remove();
    };
  },
};
