import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface Connectivity {
  /** Calls `listener` with the current state and with each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNetInfoConnectivity(): Connectivity {
  // The reachability probe would call a third-party host; a failed request already reports a dead link.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
      // iOS does not report a change that happens while the app is in the background.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
