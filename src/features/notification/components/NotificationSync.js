import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRealtimeEvent } from '../../../services/RealtimeContext';
import { useServices } from '../../../services/ServicesContext';
import { SESSION_LISTS_KEY } from '../../session/sessionCache';
import { useLocalReminders } from '../localReminders';
import { setPushToken } from '../notificationApi';
import { usePermissionPrompt } from '../notificationPermission';
import { INBOX_KEY, useMarkSessionReadMutation, useUnreadCount } from '../notificationQueries';
import { useVisibleRoute } from '../useVisibleRoute';

const SESSION_ROUTE_NAMES = ['Session', 'Ticket'];

function usePushRegistration() {
  const { push } = useServices();
  const { mutate: registerToken, isError } = useMutation({
    mutationFn: async () => setPushToken({ pushToken: await push.register() }),
  });

  useEffect(() => registerToken(), [registerToken]);
  useRealtimeEvent('connect', () => isError && registerToken());
}

function useInboxEvents() {
  const queryClient = useQueryClient();
  const refreshInbox = () => queryClient.invalidateQueries({ queryKey: INBOX_KEY });

  function handleNotification({ kind }) {
    refreshInbox();
    // The session can be one whose room is not joined, such as that of an invitation.
    if (kind !== 'message') {
      queryClient.invalidateQueries({ queryKey: SESSION_LISTS_KEY });
    }
  }

  useRealtimeEvent('notification:new', handleNotification);
  useRealtimeEvent('notification:silent', handleNotification);
  useRealtimeEvent('notification:changed', refreshInbox);
}

function useMarkVisibleSessionRead() {
  const route = useVisibleRoute();
  const sessionId = SESSION_ROUTE_NAMES.includes(route?.name) ? route.params.sessionId : null;
  const unreadCount = useUnreadCount();
  const { mutate: markSessionRead } = useMarkSessionReadMutation();

  useEffect(() => {
    if (sessionId && unreadCount > 0) {
      markSessionRead(sessionId);
    }
  }, [sessionId, unreadCount, markSessionRead]);
}

/** A component of its own, so that these subscriptions do not re-render the navigator. */
export function NotificationSync() {
  usePushRegistration();
  usePermissionPrompt();
  useLocalReminders();
  useInboxEvents();
  useMarkVisibleSessionRead();
  return null;
}
