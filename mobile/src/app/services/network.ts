import type { NetworkMonitor } from '@pinecap/mobile/shared/platform';
import { addEventListener, configure } from '@react-native-community/netinfo';

/** Pings our own server: a phone with weak signal is often connected but reaches nothing. */
export function createNetworkMonitor(pingUrl: string): NetworkMonitor {
  configure({ reachabilityUrl: pingUrl, useNativeReachability: false });
  return {
    subscribe: (listener) =>
      addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
