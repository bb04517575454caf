import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from './services';

// An unknown state counts as online.
function isOnline({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

export const deviceConnectivity: Connectivity = {
  getIsOnline: () => getNetworkStateAsync().then(isOnline, () => true),
  subscribe: (listener) => {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};
