import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// The default configuration polls a Google server on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isOnline)` with the current state and each change. Returns its remover. */
  addListener(listener) {
    let wasOnline;
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
      // `isConnected` is null while the state is unknown.
      const isOnline = isConnected !== false;
      // NetInfo also reports changes of signal strength and connection type.
      if (isOnline !== wasOnline) {
        wasOnline = isOnline;
        listener(isOnline);
      }
    });
    // iOS delivers no network events to an app in the background.
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        NetInfo.refresh();
      }
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
