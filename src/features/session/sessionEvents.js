import { useQueryClient } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { targetDropped } from '../../services/queueSlice';
import { useRealtimeEvent, useRealtimeRoom } from '../../services/RealtimeContext';
import { dropSession, getSessionKey, refreshSession } from './sessionCache';

/** A thunk that drops the cached data, queue entries and message draft of a former member. */
export function endMembership(sessionId) {
  return (dispatch, getState, { queryClient }) => {
    dispatch(targetDropped(sessionId));
    dropSession(queryClient, sessionId);
  };
}

/** Applies the session events of every joined room to the query cache. */
export function useSessionEvents() {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  useRealtimeEvent('vote:changed', event => refreshSession(queryClient, event));
  useRealtimeEvent('session:status', event => refreshSession(queryClient, event));
  useRealtimeEvent('session:removed', event => dispatch(endMembership(event.sessionId)));
}

/** Keeps the cached session live while the calling component is mounted. */
export function useSessionRoom(sessionId) {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  useRealtimeRoom({ type: 'session', id: sessionId }, ({ error, revision }) => {
    const wasMember = queryClient.getQueryData(getSessionKey(sessionId))?.viewerParticipantId;
    if (!error) {
      refreshSession(queryClient, { sessionId, revision });
    } else if (error === 'session_not_found' && wasMember) {
      // The removal happened while the socket was disconnected.
      dispatch(endMembership(sessionId));
    }
  });
}
