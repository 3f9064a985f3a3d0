import { addEventListener, configure } from '@react-native-community/netinfo';

/** subscribe calls listener(isOnline) with the current state and after each change. */
export function createNetworkMonitor() {
  // The reachability check requests a Google URL every minute on iOS.
  configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while the state is unknown.
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
