import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Network } from '../network';

// By default the library polls a Google URL to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as connected, so that requests are attempted. */
function hasConnection(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export const nativeNetwork: Network = {
  isConnected: async () => hasConnection(await NetInfo.fetch()),
  subscribeToConnection: (listener) => NetInfo.addEventListener((state) => listener(hasConnection(state))),
};
