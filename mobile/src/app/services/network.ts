import { watchReachability } from '@pinecap/mobile/shared/api';
import type { NetworkMonitor } from '@pinecap/mobile/shared/platform';
import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import type { AxiosInstance } from 'axios';
import { AppState } from 'react-native';

/** Pings our own server: a phone with weak signal is often connected but reaches nothing. */
export function createNetworkMonitor(api: AxiosInstance): NetworkMonitor {
  // NetInfo's own check calls a Google address and gives up after one failure.
  configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      let stopWatching: (() => void) | undefined;
      const unsubscribe = addEventListener(({ isConnected }) => {
        stopWatching?.();
        if (isConnected === false) listener(false);
        else stopWatching = watchReachability(api, listener);
      });
      // iOS delivers no network events while the app is in the background.
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') void refresh();
      });
      return () => {
        stopWatching?.();
        unsubscribe();
        subscription.remove();
      };
    },
  };
}
