import { onlineManager } from '@tanstack/react-query';
import { createContext, useContext, useSyncExternalStore } from 'react';

export const OfflineContext = createContext(false);

/** Returns true while the device has no network or the socket is unreachable. */
export function useIsOffline() {
  return useContext(OfflineContext);
}

/** Returns the state that the network service last reported. */
export function useHasNetwork() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
