import { focusManager, useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { getApiBaseUrl, getApiToken } from '../api/client';
import { selectUserId } from '../features/auth/authSlice';
import { endLogin } from '../features/auth/login';
import { OfflineContext, useHasNetwork } from './connectivity';
import { createRealtimeConnection } from './realtime';

const POLLING_INTERVAL_MS = 10000;

const RealtimeContext = createContext(null);

function pollActiveQueries(queryClient) {
  if (focusManager.isFocused()) {
    queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
  }
}

/** Keeps the socket connected while a user is signed in, and polls while no events arrive. */
export function RealtimeProvider({ children }) {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const userId = useSelector(selectUserId);
  const hasNetwork = useHasNetwork();
  const [status, setStatus] = useState('live');
  const [connection] = useState(() =>
    createRealtimeConnection({
      url: getApiBaseUrl(),
      getToken: getApiToken,
      onStatusChange: setStatus,
      // Events that were published during the outage are lost.
      onReconnected: () => queryClient.invalidateQueries(),
      onTokenRefused: () => dispatch(endLogin()),
    }),
  );

  // Following the network state avoids waiting for a ping timeout and a reconnection delay.
  useEffect(() => {
    if (userId && hasNetwork) {
      connection.connect();
      return () => {
        connection.disconnect();
        setStatus('live');
      };
    }
  }, [connection, userId, hasNetwork]);

  useEffect(() => {
    if (status !== 'live') {
      const timer = setInterval(() => pollActiveQueries(queryClient), POLLING_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [status, queryClient]);

  return (
    <RealtimeContext value={connection}>
      <OfflineContext value={!hasNetwork || status === 'unreachable'}>{children}</OfflineContext>
    </RealtimeContext>
  );
}

export function useRealtimeEvent(eventName, listener) {
  const connection = useContext(RealtimeContext);
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => connection.addListener(eventName, payload => handleEvent(payload)),
    [connection, eventName],
  );
}

/** Subscribes to a room while mounted. `onJoined` receives the acknowledgement of each join. */
export function useRealtimeRoom({ type, id }, onJoined) {
  const connection = useContext(RealtimeContext);
  const handleJoin = useEffectEvent(onJoined);
  useEffect(
    () => connection.joinRoom({ type, id }, acknowledgement => handleJoin(acknowledgement)),
    [connection, type, id],
  );
}
