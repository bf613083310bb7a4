import { updatePages } from '../../api/pagination';
import { getSessionKey } from '../session/sessionCache';

export const getMemoriesKey = sessionId => [...getSessionKey(sessionId), 'memories'];

const getReactionsKey = (sessionId, memoryId) => [...getSessionKey(sessionId), 'memory', memoryId];

export const getLikesKey = (sessionId, memoryId) => [
  ...getReactionsKey(sessionId, memoryId),
  'likes',
];

export const getCommentsKey = (sessionId, memoryId) => [
  ...getReactionsKey(sessionId, memoryId),
  'comments',
];

/** Refetches the session's memories, and the likes and comments of one of them. */
export function refreshMemory(queryClient, { sessionId, memoryId }) {
  queryClient.invalidateQueries({ queryKey: getMemoriesKey(sessionId) });
  queryClient.invalidateQueries({ queryKey: getReactionsKey(sessionId, memoryId) });
}

function updateCachedItems(queryClient, queryKey, updateItems) {
  updatePages(queryClient, queryKey, (page, index) => ({
    ...page,
    items: updateItems(page.items, index),
  }));
}

export function removeCachedItem(queryClient, queryKey, itemId) {
  updateCachedItems(queryClient, queryKey, items => items.filter(item => item.id !== itemId));
}

export function replaceCachedItem(queryClient, queryKey, newItem) {
  updateCachedItems(queryClient, queryKey, items =>
    items.map(item => (item.id === newItem.id ? newItem : item)),
  );
}

export function prependCachedItem(queryClient, queryKey, newItem) {
  // A refetch can deliver the item before the response to its creation does.
  removeCachedItem(queryClient, queryKey, newItem.id);
  updateCachedItems(queryClient, queryKey, (items, index) =>
    index === 0 ? [newItem, ...items] : items,
  );
}
