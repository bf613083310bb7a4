import { noop, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getSession } from './sessionApi';
import { getSessionKey, selectLatestRevision } from './sessionCache';
import { useSessionListQuery } from './sessionQueries';

async function prefetchSession(queryClient, summary) {
  const queryKey = getSessionKey(summary.id);
  const cachedSession = queryClient.getQueryData(queryKey);
  if (!cachedSession || cachedSession.revision < summary.revision) {
    const queryFn = async () => selectLatestRevision(queryClient, await getSession(summary.id));
    await queryClient.query({ queryKey, queryFn, staleTime: 0, retry: false });
  }
}

/** Caches the upcoming sessions, so that they and their tickets open offline. */
export function useSessionPrefetch() {
  const queryClient = useQueryClient();
  const { data: summaries, dataUpdatedAt } = useSessionListQuery('upcoming');
  useEffect(() => {
    // The next update of the list repeats a failed prefetch.
    summaries?.forEach(summary => prefetchSession(queryClient, summary).catch(noop));
  }, [dataUpdatedAt, queryClient, summaries]);
}
