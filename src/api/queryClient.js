import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { isRetryableError } from './errors';
import { CACHE_MAX_AGE_MS } from './queryPersistence';

const MAX_RETRY_COUNT = 2;
const STALE_TIME_MS = 10000;

function shouldRetry(failureCount, error) {
  return failureCount < MAX_RETRY_COUNT && isRetryableError(error) && onlineManager.isOnline();
}

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_MAX_AGE_MS,
        // Without a network a query fails instead of pausing, so no skeleton stays on screen.
        networkMode: 'always',
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        retry: shouldRetry,
      },
      // A write without a network fails at once, so that the user is told.
      mutations: { networkMode: 'always' },
    },
  });
}

export function useRefetchOnForeground() {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
