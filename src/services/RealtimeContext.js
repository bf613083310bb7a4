import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { getApiBaseUrl, getApiToken } from '../api/client';
import { selectUserId } from '../features/auth/authSlice';
import { endLogin } from '../features/auth/login';
import { createRealtimeConnection } from './realtime';

const RealtimeContext = createContext(null);

/** Keeps the socket connected while a user is signed in. */
export function RealtimeProvider({ children }) {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const userId = useSelector(selectUserId);
  const [connection] = useState(() =>
    createRealtimeConnection({
      url: getApiBaseUrl(),
      getToken: getApiToken,
      // Events that were published during the outage are lost.
      onReconnected: () => queryClient.invalidateQueries(),
      onTokenRefused: () => dispatch(endLogin()),
    }),
  );

  useEffect(() => {
    if (userId) {
      connection.connect();
      return connection.disconnect;
    }
  }, [connection, userId]);

  return <RealtimeContext value={connection}>{children}</RealtimeContext>;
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
