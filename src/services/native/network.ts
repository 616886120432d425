import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../types/device';

export function createNetwork(): Network {
  // The default reachability test polls a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown, which must not block requests.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
