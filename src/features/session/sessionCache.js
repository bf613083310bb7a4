import { dropConversation } from '../chat/chatCache';

export const SESSION_LISTS_KEY = ['sessions'];

/** Also the prefix of the keys of the session's other data, which is dropped along with it. */
export const getSessionKey = sessionId => ['session', sessionId];

/** Responses can arrive out of order, so the cached session wins if its revision is higher. */
export function selectLatestRevision(queryClient, session) {
  const cachedSession = queryClient.getQueryData(getSessionKey(session.id));
  return cachedSession?.revision > session.revision ? cachedSession : session;
}

export function storeSession(queryClient, session) {
  queryClient.setQueryData(getSessionKey(session.id), selectLatestRevision(queryClient, session));
  queryClient.invalidateQueries({ queryKey: SESSION_LISTS_KEY });
}

/** Refetches the cached copies of the session that are older than `revision`. */
export function refreshSession(queryClient, { sessionId, revision }) {
  const isOutdated = session => session?.id === sessionId && session.revision < revision;
  if (isOutdated(queryClient.getQueryData(getSessionKey(sessionId)))) {
    queryClient.invalidateQueries({ queryKey: getSessionKey(sessionId), exact: true });
  }
  const pages = queryClient
    .getQueriesData({ queryKey: SESSION_LISTS_KEY })
    .flatMap(([, data]) => data?.pages ?? []);
  // A status change can move the session to another list, so all lists are refetched.
  if (pages.some(page => page.items.some(isOutdated))) {
    queryClient.invalidateQueries({ queryKey: SESSION_LISTS_KEY });
  }
}

/** Discards the data of a session that the user is no longer a member of. */
export function dropSession(queryClient, sessionId) {
  dropConversation(queryClient, sessionId);
  queryClient.resetQueries({ queryKey: getSessionKey(sessionId) });
  queryClient.invalidateQueries({ queryKey: SESSION_LISTS_KEY });
}
