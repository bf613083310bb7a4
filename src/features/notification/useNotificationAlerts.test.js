import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../dev/jest/renderApp';

const LOCK = {
  id: 'notification-1',
  kind: 'locked',
  sessionId: 'session-1',
  conversationId: null,
  title: 'Padel is locked in',
  body: 'Thu 8 Jul, 19:00',
};
const MESSAGE = { ...LOCK, id: 'notification-2', kind: 'message', conversationId: 'session-1' };

const receiveNotification = (socket, notification) =>
  act(async () => socket.receiveEvent('notification:new', notification));

const getDisplayedIds = services => services.push.displayedMessages.map(message => message.id);

afterEach(() => act(async () => focusManager.setFocused(true)));

it('passes a notification to the push service with string data', async () => {
  const { services, socket } = await renderApp();

  await receiveNotification(socket, LOCK);

  expect(services.push.displayedMessages).toEqual([
    {
      id: 'notification-1',
      title: 'Padel is locked in',
      body: 'Thu 8 Jul, 19:00',
      data: { kind: 'locked', sessionId: 'session-1', conversationId: '' },
    },
  ]);
});

it('alerts after a reconnection for the missed notification only', async () => {
  const { services, socket } = await renderApp({
    responses: { 'GET /notifications/recent-alerts': { items: [LOCK, MESSAGE] } },
  });
  await receiveNotification(socket, LOCK);

  await act(async () => {
    socket.disconnect();
    socket.connect();
  });

  await waitFor(() =>
    expect(getDisplayedIds(services)).toEqual(['notification-1', 'notification-2']),
  );
});

it('shows no alert for the conversation on screen', async () => {
  const { services, socket } = await renderApp();
  await act(async () => services.push.openNotification(MESSAGE));

  await receiveNotification(socket, MESSAGE);

  expect(getDisplayedIds(services)).toEqual([]);
});

it('alerts for the open conversation while the app is in the background', async () => {
  const { services, socket } = await renderApp();
  await act(async () => services.push.openNotification(MESSAGE));
  await act(async () => focusManager.setFocused(false));

  await receiveNotification(socket, MESSAGE);

  expect(getDisplayedIds(services)).toEqual(['notification-2']);
});

it('opens the inbox for a notification without a session or conversation', async () => {
  const { services } = await renderApp({
    responses: { 'GET /notifications': { items: [], nextCursor: null } },
  });

  await act(async () => services.push.openNotification({ sessionId: '', conversationId: '' }));

  expect(await screen.findByText('Nothing new yet')).toBeOnTheScreen();
});
