import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useStore } from 'react-redux';

import { routeRequested } from '../../navigation/navigationSlice';
import { useRealtimeEvent } from '../../services/RealtimeContext';
import { useServices } from '../../services/ServicesContext';
import { listRecentAlerts } from './notificationApi';
import { buildPushMessage, getNotificationRoute, isConversationRoute } from './notificationRoutes';
import { alertHandled, selectIsAlertHandled } from './notificationSlice';
import { getVisibleRoute } from './useVisibleRoute';

/** Feeds the push service from the socket, once per notification, and routes its taps. */
export function useNotificationAlerts() {
  const { push } = useServices();
  const navigation = useNavigation();
  const store = useStore();
  const pushListenerRef = useRef(null);
  const wasDisconnectedRef = useRef(false);

  function displayAlert(notification) {
    if (selectIsAlertHandled(store.getState(), notification.id)) {
      return;
    }
    store.dispatch(alertHandled(notification.id));
    const route = getVisibleRoute(navigation);
    if (!route || !isConversationRoute(route, notification)) {
      pushListenerRef.current?.(buildPushMessage(notification));
    }
  }

  // A failure needs no message: the inbox lists the same notifications.
  const replayMutation = useMutation({ mutationFn: listRecentAlerts });

  useEffect(
    () =>
      push.onMessage({
        subscribe(listener) {
          pushListenerRef.current = listener;
          return () => (pushListenerRef.current = null);
        },
        onOpen: data => store.dispatch(routeRequested(getNotificationRoute(data))),
      }),
    [push, store],
  );

  useRealtimeEvent('notification:new', displayAlert);
  useRealtimeEvent('disconnect', () => (wasDisconnectedRef.current = true));
  useRealtimeEvent('connect', () => {
    if (wasDisconnectedRef.current) {
      replayMutation.mutate(undefined, { onSuccess: ({ items }) => items.forEach(displayAlert) });
    }
  });
}
