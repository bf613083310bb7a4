import { noop, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSessionListQuery } from '../session/sessionQueries';
import { findListedConversation, getNewestMessages } from './chatCache';
import {
  getConversationOptions,
  getMessagesOptions,
  useConversationListQuery,
} from './chatQueries';

const MAX_PREFETCH_COUNT = 10;

async function prefetchChat(queryClient, conversationId) {
  const listedConversation = findListedConversation(queryClient, ({ id }) => id === conversationId);
  if (!listedConversation) {
    await queryClient.query({ ...getConversationOptions(conversationId), staleTime: 'static' });
  }
  const lastMessage = listedConversation?.lastMessage;
  const cachedMessages = getNewestMessages(queryClient, conversationId);
  const isLastMessage = ({ id, deleted }) =>
    id === lastMessage.id && deleted === lastMessage.deleted;
  if (!cachedMessages || (lastMessage && !cachedMessages.some(isLastMessage))) {
    await queryClient.infiniteQuery({ ...getMessagesOptions(conversationId), staleTime: 0 });
  }
}

/** Caches the latest conversations and the chats of the next sessions, so that they open offline. */
export function useChatPrefetch() {
  const queryClient = useQueryClient();
  const { data: conversations, dataUpdatedAt } = useConversationListQuery();
  const { data: sessions } = useSessionListQuery('upcoming');

  useEffect(() => {
    if (conversations && sessions) {
      [conversations, sessions]
        .flatMap(items => items.slice(0, MAX_PREFETCH_COUNT))
        // The next update of the list repeats a failed prefetch.
        .forEach(({ id }) => prefetchChat(queryClient, id).catch(noop));
    }
  }, [conversations, dataUpdatedAt, queryClient, sessions]);
}
