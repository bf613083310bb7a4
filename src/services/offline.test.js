import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeNetwork } from '../../dev/jest/fakeServices';
import { renderApp } from '../../dev/jest/renderApp';
import { advanceTime, renderChat, sendText } from '../../dev/jest/renderChat';
import { apiClient } from '../api/client';

const failSocket = socket => act(() => socket.receiveEvent('connect_error', new Error('timeout')));

it('says that it is offline on a screen without cached data', async () => {
  await renderApp({
    responses: { 'GET /conversations': undefined },
    services: { network: createFakeNetwork({ isOnline: false }) },
  });

  fireEvent.press(screen.getByRole('tab', { name: 'Messages' }));

  expect(
    await screen.findByText("You're offline. It will load when you're back."),
  ).toBeOnTheScreen();
});

it('shows the banner while the socket is unreachable', async () => {
  const { socket } = await renderApp();

  failSocket(socket);

  expect(screen.getByRole('status')).toHaveTextContent(/You're offline/);
});

it('polls every 10 seconds until the socket is back', async () => {
  const { socket } = await renderApp();
  const get = jest.spyOn(apiClient, 'get');
  const countAccountRequests = () => get.mock.calls.filter(([url]) => url === '/me').length;

  failSocket(socket);
  await advanceTime(20000);
  expect(countAccountRequests()).toBe(2);

  act(() => socket.connect());
  get.mockClear();
  await advanceTime(20000);
  expect(countAccountRequests()).toBe(0);
});

it('drops the queued messages of a session that the user was removed from', async () => {
  const { sendRequest, services, socket } = await renderChat();
  act(() => services.network.setOnline(false));
  await sendText('On my way');

  act(() => socket.receiveEvent('session:removed', { sessionId: 'session-1' }));
  act(() => services.network.setOnline(true));
  await advanceTime(1000);

  expect(sendRequest).not.toHaveBeenCalled();
});

it('erases the stored cache when the token is refused', async () => {
  const { services, socket } = await renderChat();

  act(() => socket.receiveEvent('connect_error', new Error('invalid_token')));
  await advanceTime(3000);

  expect(await services.storage.getItem('queryCache')).toBeNull();
});
