import { io } from 'socket.io-client';

import { createRealtimeConnection } from './realtime';

const ROOM = { type: 'session', id: 'session-1' };

function openConnection() {
  const callbacks = {
    onStatusChange: jest.fn(),
    onReconnected: jest.fn(),
    onTokenRefused: jest.fn(),
  };
  const connection = createRealtimeConnection({ url: '', getToken: () => 'token', ...callbacks });
  connection.connect();
  return { connection, socket: io.mock.results[0].value, ...callbacks };
}

afterEach(() => jest.useRealTimers());

it('joins its rooms again after a reconnection', () => {
  const { connection, socket } = openConnection();
  connection.joinRoom(ROOM);

  socket.disconnect();
  socket.connect();

  expect(socket.emit.mock.calls.map(([name]) => name)).toEqual(['room:join', 'room:join']);
});

it('stays in a room that another subscriber uses', () => {
  const { connection, socket } = openConnection();
  const unsubscribe = connection.joinRoom(ROOM);
  connection.joinRoom(ROOM);

  unsubscribe();

  expect(socket.emit).not.toHaveBeenCalledWith('room:leave', ROOM);
});

it('reports a reconnection but not the first connection', () => {
  const { socket, onReconnected } = openConnection();

  socket.disconnect();
  socket.connect();

  expect(onReconnected).toHaveBeenCalledTimes(1);
});

it.each([
  ['invalid_token', 1],
  ['websocket error', 0],
])('after the connection error "%s" reports %i token refusals', (message, expectedCount) => {
  const { socket, onTokenRefused } = openConnection();

  socket.receiveEvent('connect_error', new Error(message));

  expect(onTokenRefused).toHaveBeenCalledTimes(expectedCount);
});

it.each([
  ['disconnect', 'transport close', 'live'],
  ['connect_error', 'websocket error', 'unreachable'],
  ['connect_error', 'events_unavailable', 'degraded'],
])('after the event "%s" with "%s" reports the status %s', (eventName, message, expected) => {
  const { socket, onStatusChange } = openConnection();

  socket.receiveEvent(eventName, new Error(message));

  expect(onStatusChange).toHaveBeenLastCalledWith(expected);
});

it('connects again within 5 seconds of a refusal by the server', () => {
  jest.useFakeTimers();
  const { socket, onReconnected } = openConnection();
  Object.assign(socket, { active: false, connected: false });

  socket.receiveEvent('connect_error', new Error('events_unavailable'));
  jest.advanceTimersByTime(5000);

  expect(onReconnected).toHaveBeenCalledTimes(1);
});
