import { focusManager, QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { isRetryableError } from './errors';

const MAX_RETRY_COUNT = 2;
const STALE_TIME_MS = 10000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        refetchOnWindowFocus: 'always',
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isRetryableError(error),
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
