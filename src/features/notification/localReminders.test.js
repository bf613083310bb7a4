import { act, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../dev/jest/renderApp';

const REMINDER = {
  id: 'reminder-1',
  sessionId: 'session-1',
  title: 'Padel starts soon',
  body: 'Sun 10 Jan, 19:00',
  fireAt: '2027-01-10T16:00:00Z',
};
const STORED_REMINDER = { ...REMINDER, kind: 'reminder' };

const getScheduledIds = push => push.schedule.mock.lastCall[0].map(reminder => reminder.id);

async function renderWithReminder(reminder = REMINDER) {
  const responses = { 'GET /me/reminders': { items: [reminder] } };
  const { services, socket } = await renderApp({ responses });
  await waitFor(() => expect(services.push.schedule).toHaveBeenCalled());
  const receiveEvent = (name, payload) => act(async () => socket.receiveEvent(name, payload));
  return { push: services.push, responses, receiveEvent };
}

it('schedules the reminders of the server', async () => {
  const { push } = await renderWithReminder();

  expect(push.schedule.mock.lastCall[0]).toMatchObject([
    { id: 'reminder-1', fireAt: '2027-01-10T16:00:00Z', data: { sessionId: 'session-1' } },
  ]);
});

it('shows no second alert for a reminder that is scheduled locally', async () => {
  const { push, receiveEvent } = await renderWithReminder();

  await receiveEvent('notification:new', STORED_REMINDER);

  expect(push.displayedMessages).toEqual([]);
});

it('shows the stored reminder if it was too late to schedule', async () => {
  const { push, receiveEvent } = await renderWithReminder({
    ...REMINDER,
    fireAt: '2027-01-10T11:00:00Z',
  });

  await receiveEvent('notification:new', STORED_REMINDER);

  expect(push.displayedMessages).toHaveLength(1);
});

it.each([
  ['notification:new', { id: 'notification-1', kind: 'cancelled' }],
  ['notification:silent', { id: 'notification-1', kind: 'cancelled' }],
  ['session:removed', { sessionId: 'session-1' }],
])('removes an obsolete reminder after %s', async (eventName, payload) => {
  const { push, responses, receiveEvent } = await renderWithReminder();
  responses['GET /me/reminders'] = { items: [] };

  await receiveEvent(eventName, payload);

  await waitFor(() => expect(getScheduledIds(push)).toEqual([]));
});

it('leaves no reminder after sign-out', async () => {
  const { push, receiveEvent } = await renderWithReminder();

  await receiveEvent('connect_error', new Error('invalid_token'));

  expect(getScheduledIds(push)).toEqual([]);
});
