import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { ignoreRejection } from '@/platform/ignoreRejection';

import type { Connectivity } from './Connectivity';

// Not `isInternetReachable`: Android derives it from a probe that some working networks block.
function isOnline({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

export const nativeConnectivity: Connectivity = {
  subscribe(listener) {
    let needsInitialState = true;
    const subscription = addNetworkStateListener(state => {
      needsInitialState = false;
      listener(isOnline(state));
    });

    async function reportInitialState(): Promise<void> {
      const state = await getNetworkStateAsync();
      if (needsInitialState) listener(isOnline(state));
    }

    ignoreRejection(reportInitialState());
    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
};
