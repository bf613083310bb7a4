import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { noop } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { isNotFoundError } from './errors';
import { keepFirstPage } from './pagination';

// Increment this when the app can no longer render the responses that an earlier release cached.
const CACHE_VERSION = 1;
export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
// Android cannot read a stored value above 2 MB, and a character can take several bytes.
const MAX_CACHE_LENGTH = 1000000;
// Device state and search results.
const TRANSIENT_KEY_PREFIXES = ['localTime', 'position', 'spots'];

function shouldDehydrateQuery({ queryKey, gcTime, state }) {
  return (
    state.data !== undefined &&
    Date.now() - state.dataUpdatedAt < gcTime &&
    !isNotFoundError(state.error) &&
    !TRANSIENT_KEY_PREFIXES.includes(queryKey[0])
  );
}

/** The error of a failed refetch contains the request's bearer token, so it is never stored. */
function removeError(query) {
  const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
  return { ...query, state };
}

/** Serialises the most recently updated queries that fit into `MAX_CACHE_LENGTH`. */
function serializeClient(client) {
  let totalLength = 0;
  const queries = client.clientState.queries
    .map(removeError)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(query => {
      totalLength += JSON.stringify(query).length;
      // No screen opens without the account.
      return totalLength <= MAX_CACHE_LENGTH || query.queryKey[0] === 'account';
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createQueryPersistence({ queryClient, storage }) {
  const persister = createAsyncStoragePersister({
    storage,
    key: 'queryCache',
    serialize: serializeClient,
  });
  let stopSaving = noop;

  return {
    /** Restores the stored cache if it belongs to `userId`, then saves each change. */
    async restoreCache(userId) {
      stopSaving();
      const [unsubscribe, restoration] = persistQueryClient({
        queryClient,
        persister,
        buster: `${CACHE_VERSION}:${userId}`,
        maxAge: CACHE_MAX_AGE_MS,
        dehydrateOptions: { shouldDehydrateQuery, serializeData: keepFirstPage },
      });
      stopSaving = unsubscribe;
      // The library deletes an unreadable cache, and the app starts without one.
      await restoration.catch(noop);
      // Events that were published while the app was closed are lost.
      queryClient.invalidateQueries({ refetchType: 'none' });
    },

    eraseCache() {
      stopSaving();
      return persister.removeClient();
    },
  };
}
