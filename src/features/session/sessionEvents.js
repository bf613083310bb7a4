import { useQueryClient } from '@tanstack/react-query';

import { useRealtimeEvent, useRealtimeRoom } from '../../services/RealtimeContext';
import { dropSession, refreshSession } from './sessionCache';

/** Applies the session events of every joined room to the query cache. */
export function useSessionEvents() {
  const queryClient = useQueryClient();
  useRealtimeEvent('vote:changed', event => refreshSession(queryClient, event));
  useRealtimeEvent('session:status', event => refreshSession(queryClient, event));
  useRealtimeEvent('session:removed', event => dropSession(queryClient, event.sessionId));
}

/** Keeps the cached session live while the calling component is mounted. */
export function useSessionRoom(sessionId) {
  const queryClient = useQueryClient();
  useRealtimeRoom({ type: 'session', id: sessionId }, ({ error, revision }) => {
    if (!error) {
      refreshSession(queryClient, { sessionId, revision });
    }
  });
}
