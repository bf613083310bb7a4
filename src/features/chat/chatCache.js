export const CONVERSATION_LIST_KEY = ['conversations'];

/** Also the prefix of the key of the conversation's messages. */
export const getConversationKey = conversationId => ['conversation', conversationId];

export const getMessagesKey = conversationId => [...getConversationKey(conversationId), 'messages'];

export function findListedConversation(queryClient, predicate) {
  const pages = queryClient.getQueryData(CONVERSATION_LIST_KEY)?.pages ?? [];
  return pages.flatMap(page => page.items).find(predicate);
}

function updatePages(queryClient, queryKey, updatePage) {
  queryClient.setQueryData(
    queryKey,
    data => data && { ...data, pages: data.pages.map(updatePage) },
  );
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
async function updateMessages(queryClient, conversationId, updateItems) {
  const queryKey = getMessagesKey(conversationId);
  const updatePage = (page, index) => ({ ...page, items: updateItems(page.items, index) });
  updatePages(queryClient, queryKey, updatePage);
  if (queryClient.isFetching({ queryKey })) {
    await waitForCurrentFetch(queryClient, queryKey);
    updatePages(queryClient, queryKey, updatePage);
  }
}

/** A message arrives as a response and as an event, and events can overtake each other. */
export function insertMessage(queryClient, message) {
  return updateMessages(queryClient, message.conversationId, (items, pageIndex) =>
    pageIndex > 0 || items.some(({ id }) => id === message.id)
      ? items
      : [message, ...items].sort((first, second) => second.sequence - first.sequence),
  );
}

export function markMessageDeleted(queryClient, { id, conversationId }) {
  const changes = { deleted: true, body: null, mediaUrl: null, thumbnailUrl: null };
  return updateMessages(queryClient, conversationId, items =>
    items.map(item => (item.id === id ? { ...item, ...changes } : item)),
  );
}

/** Refetches with a request that starts after this call. */
export async function refreshMessages(queryClient, conversationId) {
  const queryKey = getMessagesKey(conversationId);
  await waitForCurrentFetch(queryClient, queryKey);
  await queryClient.invalidateQueries({ queryKey });
}

export function dropConversation(queryClient, conversationId) {
  const queryKey = getConversationKey(conversationId);
  updateListedConversation(queryClient, conversationId, null);
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  queryClient.resetQueries({ queryKey });
}
