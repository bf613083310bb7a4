import { noop } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { createMemoryStorage } from '../../dev/jest/fakeServices';
import { createQueryClient } from './queryClient';
import { createQueryPersistence } from './queryPersistence';

const queryKey = ['session', 'session-1'];

let storage;

beforeEach(() => {
  storage = createMemoryStorage();
});

/** Waits for the pending save, then restores the cache as a cold start does. */
async function startApp(userId = 'user-1') {
  await jest.advanceTimersByTimeAsync(3000);
  const queryClient = createQueryClient();
  const persistence = createQueryPersistence({ queryClient, storage });
  await persistence.restoreCache(userId);
  return { queryClient, persistence };
}

async function startAppWithSession() {
  const app = await startApp();
  app.queryClient.setQueryData(queryKey, 'Padel');
  return app;
}

const getDataAfterRestart = async userId =>
  (await startApp(userId)).queryClient.getQueryData(queryKey);

function failRefetch(queryClient, error) {
  const queryFn = () => Promise.reject(error);
  return queryClient.query({ queryKey, queryFn, staleTime: 0, retry: false }).catch(noop);
}

it.each([
  ['user-1', 'Padel'],
  ['user-2', undefined],
])("restores user-1's data for %s as %s", async (userId, expected) => {
  await startAppWithSession();

  expect(await getDataAfterRestart(userId)).toBe(expected);
});

it.each([
  [503, 'Padel'],
  [404, undefined],
])('after a refetch with status %i, restores %s', async (status, expected) => {
  const { queryClient } = await startAppWithSession();

  await failRefetch(queryClient, { response: { status } });

  expect(await getDataAfterRestart()).toBe(expected);
});

it('does not store the token of a failed request', async () => {
  const { queryClient } = await startAppWithSession();
  const config = { headers: { Authorization: 'Bearer test-token' } };

  await failRefetch(queryClient, new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
  await jest.advanceTimersByTimeAsync(3000);

  expect(await storage.getItem('queryCache')).not.toContain('Authorization');
});

it('stores only the first page of a list', async () => {
  const { queryClient } = await startApp();

  queryClient.setQueryData(queryKey, { pages: ['a', 'b'], pageParams: [null, '1'] });

  expect(await getDataAfterRestart()).toEqual({ pages: ['a'], pageParams: [null] });
});

it('drops the oldest query when the cache is full', async () => {
  const { queryClient } = await startApp();
  queryClient.setQueryData(queryKey, 'a'.repeat(600000), { updatedAt: Date.now() - 1 });

  queryClient.setQueryData(['session', 'session-2'], 'b'.repeat(600000));

  expect(await getDataAfterRestart()).toBeUndefined();
});

it('does not complete a pending save after erase', async () => {
  const { persistence } = await startAppWithSession();

  await persistence.eraseCache();

  expect(await getDataAfterRestart()).toBeUndefined();
});
