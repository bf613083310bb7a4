import { createSlice } from '@reduxjs/toolkit';

const MAX_HANDLED_ID_COUNT = 100;

export const notificationSlice = createSlice({
  name: 'notification',
  initialState: { hasRequestedPermission: false, handledAlertIds: [], scheduledReminderIds: [] },
  reducers: {
    permissionRequested(state) {
      state.hasRequestedPermission = true;
    },
    alertHandled(state, { payload: notificationId }) {
      state.handledAlertIds = [...state.handledAlertIds, notificationId].slice(
        -MAX_HANDLED_ID_COUNT,
      );
    },
    remindersScheduled(state, { payload: reminderIds }) {
      state.scheduledReminderIds = reminderIds;
    },
  },
  selectors: {
    selectHasRequestedPermission: state => state.hasRequestedPermission,
    selectScheduledReminderIds: state => state.scheduledReminderIds,
    selectIsAlertHandled: (state, notificationId) =>
      state.handledAlertIds.includes(notificationId) ||
      state.scheduledReminderIds.includes(notificationId),
  },
});

export const { permissionRequested, alertHandled, remindersScheduled } = notificationSlice.actions;
export const { selectHasRequestedPermission, selectScheduledReminderIds, selectIsAlertHandled } =
  notificationSlice.selectors;
