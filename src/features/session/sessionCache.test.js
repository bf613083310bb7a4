import { createQueryClient } from '../../api/queryClient';
import { getSessionKey, refreshSession, storeSession } from './sessionCache';

function createClientAtRevision(revision) {
  const queryClient = createQueryClient();
  storeSession(queryClient, { id: 'session-1', revision });
  return queryClient;
}

it('ignores a response that is older than the cached session', () => {
  const queryClient = createClientAtRevision(5);

  storeSession(queryClient, { id: 'session-1', revision: 4 });

  expect(queryClient.getQueryData(getSessionKey('session-1')).revision).toBe(5);
});

it.each([
  [5, false],
  [6, true],
])('after an event with revision %i, invalidation of revision 5 is %s', (revision, expected) => {
  const queryClient = createClientAtRevision(5);

  refreshSession(queryClient, { sessionId: 'session-1', revision });

  expect(queryClient.getQueryState(getSessionKey('session-1')).isInvalidated).toBe(expected);
});
