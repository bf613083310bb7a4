import notifee, { AlarmType, AndroidImportance, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import uuid from 'react-native-uuid';

import { lightTheme } from '../../theme/theme';
import { setTapListener } from './notificationTaps';
import { permissions } from './permissions';
import { storage } from './storage';

const TOKEN_STORAGE_KEY = 'pushToken';
const UPDATES_CHANNEL = { id: 'updates', name: 'Sessions and messages' };
const REMINDERS_CHANNEL = { id: 'reminders', name: 'Reminders' };

let lastSchedulePromise = Promise.resolve();

/** Notifee parses the title and the body as HTML on Android. */
function formatText(text) {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>')
    : text;
}

async function buildNotification({ id, title, body, data }, channel) {
  await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' });
  return {
    id,
    title: formatText(title),
    body: formatText(body),
    data,
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: lightTheme.colors.accent,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

async function displayMessage(message) {
  if (await permissions.checkPermission('notifications')) {
    await notifee.displayNotification(await buildNotification(message, UPDATES_CHANNEL));
  }
}

async function scheduleReminder(reminder) {
  const notification = await buildNotification(reminder, REMINDERS_CHANNEL);
  const timestamp = new Date(reminder.fireAt).getTime();
  // Notifee throws for a timestamp in the past.
  if (timestamp > Date.now()) {
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // This inexact alarm fires in Doze mode and needs no permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  }
}

async function replaceReminders(reminders) {
  const scheduledIds = await notifee.getTriggerNotificationIds();
  const obsoleteIds = scheduledIds.filter(id => !reminders.some(reminder => reminder.id === id));
  await Promise.all(obsoleteIds.map(id => notifee.cancelTriggerNotification(id)));
  // A trigger replaces the earlier one with the same id.
  await Promise.all(reminders.map(scheduleReminder));
}

export const push = {
  /** Resolves to this installation's token. With no push vendor, it is a random identifier. */
  async register() {
    const token = (await storage.getItem(TOKEN_STORAGE_KEY)) ?? uuid.v4();
    await storage.setItem(TOKEN_STORAGE_KEY, token);
    return token;
  },

  /** Displays each message of `subscribe` and calls `onOpen(data)` for a tap. Returns a remover. */
  onMessage({ subscribe, onOpen }) {
    const unsubscribe = subscribe(displayMessage);
    const removeTapListener = setTapListener(onOpen);
    return () => {
      unsubscribe();
      removeTapListener();
    };
  },

  /** Replaces the local reminders with `[{id, title, body, data, fireAt}]`. Calls run in order. */
  schedule(reminders) {
    const runReplacement = () => replaceReminders(reminders);
    lastSchedulePromise = lastSchedulePromise.then(runReplacement, runReplacement);
    return lastSchedulePromise;
  },

  clearDisplayed: () => notifee.cancelDisplayedNotifications(),
};
