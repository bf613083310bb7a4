import notifee, { AlarmType } from '@notifee/react-native';
import { checkNotifications } from 'react-native-permissions';

import { setPlatform } from '../../../dev/jest/platform';
import { push } from './push';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => require('../../../dev/jest/fakeServices').createMemoryStorage(),
}));

const MESSAGE = { id: 'message-1', title: 'Padel', body: 'Sam joined', data: { sessionId: '1' } };
const REMINDER = { ...MESSAGE, id: 'reminder-1', fireAt: '2027-01-10T15:00:00Z' };

function receiveMessage(message) {
  const subscribe = jest.fn();
  push.onMessage({ subscribe, onOpen: jest.fn() });
  return subscribe.mock.lastCall[0](message);
}

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));

it('keeps the same token for the installation', async () => {
  const firstToken = await push.register();

  expect(await push.register()).toBe(firstToken);
});

describe('a message', () => {
  it('is displayed as a notification that opens the app', async () => {
    await receiveMessage(MESSAGE);

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      ...MESSAGE,
      android: { channelId: 'updates', pressAction: { id: 'default' } },
    });
  });

  it.each([
    ['android', 'fish &amp; &lt;b>chips'],
    ['ios', 'fish & <b>chips'],
  ])('keeps markup as text on %s', async (os, expectedBody) => {
    setPlatform(os);

    await receiveMessage({ ...MESSAGE, body: 'fish & <b>chips' });

    expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
  });

  it('is not displayed if notifications are blocked', async () => {
    checkNotifications.mockResolvedValueOnce({ status: 'blocked' });

    await receiveMessage(MESSAGE);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});

describe('schedule', () => {
  const triggersById = new Map();

  beforeEach(() => {
    triggersById.clear();
    notifee.getTriggerNotificationIds.mockImplementation(async () => [...triggersById.keys()]);
    notifee.cancelTriggerNotification.mockImplementation(async id => triggersById.delete(id));
    notifee.createTriggerNotification.mockImplementation(async ({ id }, trigger) =>
      triggersById.set(id, trigger),
    );
  });

  it('sets an inexact alarm at fireAt', async () => {
    await push.schedule([REMINDER]);

    expect(triggersById.get('reminder-1')).toMatchObject({
      timestamp: Date.UTC(2027, 0, 10, 15),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('skips a reminder in the past', async () => {
    await push.schedule([{ ...REMINDER, fireAt: '2027-01-10T11:00:00Z' }]);

    expect(triggersById.size).toBe(0);
  });

  it('cancels a reminder that is no longer listed', async () => {
    await push.schedule([REMINDER]);

    await push.schedule([{ ...REMINDER, id: 'reminder-2' }]);

    expect([...triggersById.keys()]).toEqual(['reminder-2']);
  });

  it('applies concurrent calls in order', async () => {
    await Promise.all([push.schedule([REMINDER]), push.schedule([])]);

    expect(triggersById.size).toBe(0);
  });

  it('continues after a failed call', async () => {
    notifee.createTriggerNotification.mockRejectedValueOnce(new Error('Not authorized'));

    await Promise.allSettled([push.schedule([REMINDER]), push.schedule([REMINDER])]);

    expect([...triggersById.keys()]).toEqual(['reminder-1']);
  });
});
