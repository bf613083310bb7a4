import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../services/ServicesContext';
import { useSessionListQuery } from '../session/sessionQueries';
import { permissionRequested, selectHasRequestedPermission } from './notificationSlice';
import { useVisibleRoute } from './useVisibleRoute';

const PERMISSION_KEY = ['notificationPermission'];

/** `isGranted` is undefined until it is known, and is rechecked in the foreground. */
export function useNotificationPermission() {
  const { permissions } = useServices();
  const queryClient = useQueryClient();
  const dispatch = useDispatch();
  const wasRequested = useSelector(selectHasRequestedPermission);
  const { data: isGranted, refetch } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => permissions.checkPermission('notifications'),
    // Device state is not cached across launches.
    gcTime: 0,
  });

  async function requestPermission() {
    dispatch(permissionRequested());
    queryClient.setQueryData(PERMISSION_KEY, await permissions.requestPermission('notifications'));
  }

  async function openSettings() {
    await permissions.openSettings();
    refetch();
  }

  return { isGranted, wasRequested, requestPermission, openSettings };
}

/** Prompts once, on the screen of a session that the user organises, voted in or plays in. */
export function usePermissionPrompt() {
  const { wasRequested, requestPermission } = useNotificationPermission();
  const route = useVisibleRoute();
  const { data: summaries } = useSessionListQuery('upcoming');
  const summary =
    route?.name === 'Session' ? summaries?.find(({ id }) => id === route.params.sessionId) : null;
  const isInvolved = Boolean(summary?.isOrganiser || summary?.hasVoted || summary?.lockedSlot);
  const showPrompt = useEffectEvent(requestPermission);

  useEffect(() => {
    if (isInvolved && !wasRequested) {
      showPrompt();
    }
  }, [isInvolved, wasRequested]);
}
