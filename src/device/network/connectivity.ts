import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from '../../services/connectivity';

/** An unknown state counts as online, so that the learner can still try a request. */
function isOnline({ isConnected, isInternetReachable }: NetworkState): boolean {
  return isInternetReachable ?? isConnected ?? true;
}

export const connectivity: Connectivity = {
  subscribe(listener) {
    // The initial query can resolve after a newer event, or after the listener has unsubscribed.
    let needsInitialState = true;
    const subscription = addNetworkStateListener((state) => {
      needsInitialState = false;
      listener(isOnline(state));
    });
    void getNetworkStateAsync()
      .catch((): NetworkState => ({}))
      .then((state) => {
        if (needsInitialState) listener(isOnline(state));
      });
    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
};
