import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from '..';

export const connectivity: Connectivity = {
  addListener(listener) {
    // By default NetInfo polls a Google address on iOS. An unreachable server is reported by the
    // request that fails, so only the state of the network interface is needed.
    configure({ reachabilityShouldRun: () => false });
    // `isConnected` is null while the state is unknown.
    return addEventListener((state) => listener(state.isConnected !== false));
  },
};
