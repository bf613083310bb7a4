/** Returns the `{name, params}` of the screen that a notification, or its push `data`, opens. */
export function getNotificationRoute({ kind, sessionId, conversationId }) {
  if (conversationId) {
    return { name: 'Chat', params: sessionId ? { sessionId } : { conversationId } };
  }
  if (sessionId) {
    return { name: kind === 'restaurant_final' ? 'Ticket' : 'Session', params: { sessionId } };
  }
  return { name: 'Inbox' };
}

/** Returns true if `route` displays the conversation that the notification belongs to. */
export function isConversationRoute(route, { conversationId, sessionId, actorId }) {
  if (route.name !== 'Chat' || !conversationId) {
    return false;
  }
  const { params } = route;
  return (
    params.conversationId === conversationId ||
    (sessionId ? params.sessionId === sessionId : params.userId === actorId)
  );
}

/** The systems accept only strings in `data`. */
export function buildPushMessage({ id, title, body, kind, sessionId, conversationId }) {
  const data = { kind, sessionId: sessionId ?? '', conversationId: conversationId ?? '' };
  return { id, title, body, data };
}
