import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { createMemoryStorage } from '../../dev/jest/fakeServices';
import { signedOut } from '../features/auth/authSlice';
import { createStore } from '../store';
import { entryQueued, entryRemoved, partitionReplaced } from './queueSlice';
import { startQueueWorker } from './queueWorker';

const NETWORK_ERROR = new AxiosError('Network Error', AxiosError.ERR_NETWORK);

let stopWorker;

async function startWorker({ storage = createMemoryStorage() } = {}) {
  const { store, persistor } = createStore({ services: { storage } });
  await jest.advanceTimersByTimeAsync(0);
  const handler = {
    send: jest.fn(async () => ({})),
    onSuccess: jest.fn(),
    onFinalFailure: (error, entry, { dispatch }) => dispatch(entryRemoved(entry.id)),
  };
  stopWorker = startQueueWorker({ store, persistor, handlers: { message: handler } });
  return {
    ...handler,
    storage,
    store,
    getSentIds: () => handler.send.mock.calls.map(([entry]) => entry.id),
    queueEntry: (id, targetId = 'chat-1') =>
      store.dispatch(entryQueued({ id, type: 'message', targetId })),
  };
}

const respondAfter = delayMs => () => new Promise(resolve => setTimeout(resolve, delayMs));

afterEach(() => {
  stopWorker();
  onlineManager.setOnline(true);
});

it('stores an entry before its first attempt', async () => {
  const { queueEntry, send, storage } = await startWorker();
  send.mockImplementation(() => storage.getItem('persist:state'));

  queueEntry('entry-1');
  await jest.advanceTimersByTimeAsync(0);

  await expect(send.mock.results[0].value).resolves.toContain('entry-1');
});

it('sends the entries from before a reconnection ahead of a new one', async () => {
  const { getSentIds, queueEntry } = await startWorker();
  onlineManager.setOnline(false);
  ['1', '2', '3'].forEach(id => queueEntry(id));

  onlineManager.setOnline(true);
  queueEntry('4');
  await jest.advanceTimersByTimeAsync(0);

  expect(getSentIds()).toEqual(['1', '2', '3', '4']);
});

it.each([
  ['a network error', NETWORK_ERROR, ['1', '1', '2']],
  ['status 503', { response: { status: 503 } }, ['1', '1', '2']],
  ['status 409', { response: { status: 409 } }, ['1', '2']],
])('keeps the order after %s', async (description, error, expectedIds) => {
  const { getSentIds, queueEntry, send } = await startWorker();
  send.mockRejectedValueOnce(error);

  queueEntry('1');
  queueEntry('2');
  await jest.advanceTimersByTimeAsync(1000);

  expect(getSentIds()).toEqual(expectedIds);
});

it('resends an unconfirmed entry with its id after a restart', async () => {
  const { queueEntry, send, storage } = await startWorker();
  send.mockRejectedValue(NETWORK_ERROR);
  queueEntry('1');
  await jest.advanceTimersByTimeAsync(0);
  stopWorker();

  const { getSentIds } = await startWorker({ storage });
  await jest.advanceTimersByTimeAsync(0);

  expect(getSentIds()).toEqual(['1']);
});

it('does not make one conversation wait for another', async () => {
  const { getSentIds, queueEntry, send } = await startWorker();
  send.mockImplementation(respondAfter(5000));

  queueEntry('1');
  queueEntry('2');
  queueEntry('3', 'chat-2');
  await jest.advanceTimersByTimeAsync(0);

  expect(getSentIds()).toEqual(['1', '3']);
});

it('sends only the last replacement after the request in flight', async () => {
  const { getSentIds, send, store } = await startWorker();
  send.mockImplementation(respondAfter(500));

  for (const id of ['1', '2', '3']) {
    store.dispatch(partitionReplaced({ id, type: 'message', targetId: 'chat-1' }));
    await jest.advanceTimersByTimeAsync(200);
  }

  expect(getSentIds()).toEqual(['1', '3']);
});

it('sends nothing further after sign-out', async () => {
  const { getSentIds, queueEntry, send, store } = await startWorker();
  send.mockRejectedValue(NETWORK_ERROR);
  queueEntry('1');
  queueEntry('2');
  await jest.advanceTimersByTimeAsync(0);

  store.dispatch(signedOut());
  await jest.advanceTimersByTimeAsync(60000);

  expect(getSentIds()).toEqual(['1']);
});

it('discards a response that arrives after sign-out', async () => {
  const { onSuccess, queueEntry, send, store } = await startWorker();
  send.mockImplementation(respondAfter(500));
  queueEntry('1');
  await jest.advanceTimersByTimeAsync(0);

  store.dispatch(signedOut());
  await jest.advanceTimersByTimeAsync(500);

  expect(onSuccess).not.toHaveBeenCalled();
});
