import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../services/ServicesContext';
import { selectUserId } from '../auth/authSlice';
import { useSessionListQuery } from '../session/sessionQueries';
import { listReminders } from './notificationApi';
import { useNotificationPermission } from './notificationPermission';
import { REMINDERS_KEY } from './notificationQueries';
import { buildPushMessage } from './notificationRoutes';
import { remindersScheduled, selectScheduledReminderIds } from './notificationSlice';

/** A reminder that was already due when this device learned of it is left to the server's alert. */
function scheduleReminders(reminders) {
  return async (dispatch, getState, { services }) => {
    const scheduledIds = selectScheduledReminderIds(getState());
    const localReminders = reminders.filter(
      ({ id, fireAt }) => new Date(fireAt) > Date.now() || scheduledIds.includes(id),
    );
    await services.push.schedule(
      localReminders.map(reminder => ({
        ...buildPushMessage({ ...reminder, kind: 'reminder' }),
        fireAt: reminder.fireAt,
      })),
    );
    dispatch(remindersScheduled(localReminders.map(({ id }) => id)));
  };
}

/** Replaces the device's reminders with the server's list after each sync of the sessions. */
export function useLocalReminders() {
  const dispatch = useDispatch();
  const { isGranted } = useNotificationPermission();
  const sessionSyncTime = useSessionListQuery('upcoming').dataUpdatedAt;
  const { data, refetch } = useQuery({ queryKey: REMINDERS_KEY, queryFn: listReminders });

  useEffect(() => {
    refetch();
  }, [sessionSyncTime, refetch]);

  useEffect(() => {
    if (data && isGranted !== undefined) {
      dispatch(scheduleReminders(isGranted ? data.items : []));
    }
  }, [data, isGranted, dispatch]);
}

/** Removes the scheduled and displayed notifications whenever no user is signed in. */
export function useNotificationCleanup() {
  const { push } = useServices();
  const userId = useSelector(selectUserId);

  useEffect(() => {
    if (!userId) {
      push.schedule([]);
      push.clearDisplayed();
    }
  }, [userId, push]);
}
