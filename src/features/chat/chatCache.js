import { updatePages } from '../../api/pagination';

export const CONVERSATION_LIST_KEY = ['conversations'];

/** Also the prefix of the key of the conversation's messages. */
export const getConversationKey = conversationId => ['conversation', conversationId];

export const getMessagesKey = conversationId => [...getConversationKey(conversationId), 'messages'];

export function findListedConversation(queryClient, predicate) {
  const pages = queryClient.getQueryData(CONVERSATION_LIST_KEY)?.pages ?? [];
  return pages.flatMap(page => page.items).find(predicate);
}

const countBadgeMessages = conversation =>
  !conversation || conversation.isMuted ? 0 : conversation.unreadCount;

/** Applies `changes` to a listed conversation and the unread total. Null removes it from the list. */
export function updateListedConversation(queryClient, conversationId, changes) {
  const current = findListedConversation(queryClient, ({ id }) => id === conversationId);
  if (!current) {
    return;
  }
  const next = changes && { ...current, ...changes };
  updatePages(queryClient, CONVERSATION_LIST_KEY, page => ({
    ...page,
    items: page.items.map(item => (item.id === conversationId ? next : item)).filter(Boolean),
    unreadCount: page.unreadCount - countBadgeMessages(current) + countBadgeMessages(next),
  }));
}

function waitForCurrentFetch(queryClient, queryKey) {
  return queryClient.refetchQueries(
    { queryKey, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
}

/** A response in flight can predate the update and overwrite it, so it is applied again after. */
async function updateMessages(queryClient, conversationId, getItems) {
  const queryKey = getMessagesKey(conversationId);
  const updatePage = (page, index) => ({ ...page, items: getItems(page, index) });
  updatePages(queryClient, queryKey, updatePage);
  if (queryClient.isFetching({ queryKey })) {
    await waitForCurrentFetch(queryClient, queryKey);
    updatePages(queryClient, queryKey, updatePage);
  }
}

function insertIntoFirstPage({ items, nextCursor }, message) {
  const isOnOlderPage = nextCursor && message.sequence < items.at(-1).sequence;
  return isOnOlderPage || items.some(({ id }) => id === message.id)
    ? items
    : [message, ...items].sort((first, second) => second.sequence - first.sequence);
}

/** Returns the first cached page of messages, or undefined. */
export function getNewestMessages(queryClient, conversationId) {
  return queryClient.getQueryData(getMessagesKey(conversationId))?.pages[0].items;
}

/** A message arrives as a response and as an event. Events can be reordered or lost. */
export async function insertMessage(queryClient, message) {
  const { conversationId, sequence } = message;
  const cachedMessages = getNewestMessages(queryClient, conversationId);
  const hasGap = !cachedMessages || sequence > (cachedMessages[0]?.sequence ?? 0) + 1;
  await updateMessages(queryClient, conversationId, (page, index) =>
    index === 0 ? insertIntoFirstPage(page, message) : page.items,
  );
  if (hasGap) {
    await refreshMessages(queryClient, conversationId);
  }
}

export function markMessageDeleted(queryClient, { id, conversationId }) {
  const changes = { deleted: true, body: null, mediaUrl: null, thumbnailUrl: null };
  return updateMessages(queryClient, conversationId, page =>
    page.items.map(item => (item.id === id ? { ...item, ...changes } : item)),
  );
}

/** Refetches with a request that starts after this call. Concurrent calls share that request. */
async function refreshQuery(queryClient, queryKey) {
  await waitForCurrentFetch(queryClient, queryKey);
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

export function refreshConversationList(queryClient) {
  return refreshQuery(queryClient, CONVERSATION_LIST_KEY);
}

export function refreshMessages(queryClient, conversationId) {
  return refreshQuery(queryClient, getMessagesKey(conversationId));
}

export function dropConversation(queryClient, conversationId) {
  const queryKey = getConversationKey(conversationId);
  updateListedConversation(queryClient, conversationId, null);
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  queryClient.resetQueries({ queryKey });
}
