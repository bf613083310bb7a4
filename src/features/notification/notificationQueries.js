import {
  useInfiniteQuery,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { cursorPaginationOptions } from '../../api/pagination';
import { showErrorToast } from '../../components/Toast';
import * as notificationApi from './notificationApi';

export const INBOX_KEY = ['inbox'];
export const REMINDERS_KEY = ['reminders'];
const SETTINGS_KEY = ['notificationSettings'];

export function useInboxQuery() {
  return useInfiniteQuery({
    queryKey: [...INBOX_KEY, 'list'],
    queryFn: ({ pageParam }) => notificationApi.listNotifications({ cursor: pageParam }),
    ...cursorPaginationOptions,
  });
}

export function useUnreadCount() {
  const { data } = useQuery({
    queryKey: [...INBOX_KEY, 'unreadCount'],
    queryFn: notificationApi.countUnreadNotifications,
  });
  return data?.count ?? 0;
}

function useInboxMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: INBOX_KEY }),
    ...options,
  });
}

export function useMarkAllReadMutation() {
  return useInboxMutation(notificationApi.markAllNotificationsRead, { onError: showErrorToast });
}

// These two accompany navigation, so they wait for the network instead of reporting its absence.
export function useMarkReadMutation() {
  return useInboxMutation(notificationApi.markNotificationRead, { networkMode: 'online' });
}

export function useMarkSessionReadMutation() {
  return useInboxMutation(notificationApi.markSessionNotificationsRead, { networkMode: 'online' });
}

export function useNotificationSettingsQuery() {
  return useQuery({ queryKey: SETTINGS_KEY, queryFn: notificationApi.getNotificationSettings });
}

/** Returns `savedSettings` with the pending changes applied, and a function that saves a change. */
export function useOptimisticSettings(savedSettings) {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: SETTINGS_KEY,
    // Mutations with the same scope run in order.
    scope: { id: 'notificationSettings' },
    mutationFn: notificationApi.updateNotificationSettings,
    async onSuccess(settings) {
      await queryClient.cancelQueries({ queryKey: SETTINGS_KEY });
      queryClient.setQueryData(SETTINGS_KEY, settings);
      queryClient.invalidateQueries({ queryKey: REMINDERS_KEY });
    },
    onError: showErrorToast,
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: SETTINGS_KEY, status: 'pending' },
    select: mutation => mutation.state.variables,
  });
  return [Object.assign({}, savedSettings, ...pendingChanges), mutate];
}
