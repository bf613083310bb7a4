import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { cursorPaginationOptions } from '../../api/pagination';
import { showErrorToast } from '../../components/Toast';
import * as notificationApi from './notificationApi';

export const INBOX_KEY = ['inbox'];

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
