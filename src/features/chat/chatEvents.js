import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { keepFirstPage } from '../../api/pagination';
import { useRealtimeEvent, useRealtimeRoom } from '../../services/RealtimeContext';
import {
  getMessagesKey,
  insertMessage,
  markMessageDeleted,
  refreshConversationList,
  refreshMessages,
} from './chatCache';

/** Applies chat events to the query cache. */
export function useChatEvents() {
  const queryClient = useQueryClient();
  useRealtimeEvent('message:new', message => insertMessage(queryClient, message));
  useRealtimeEvent('message:deleted', message => markMessageDeleted(queryClient, message));
  useRealtimeEvent('conversation:changed', () => refreshConversationList(queryClient));
  // A message can arrive between the first list request and the first connection.
  useRealtimeEvent('connect', () => refreshConversationList(queryClient));
}

/** Keeps the cached messages live while the calling component is mounted. */
export function useConversationRoom(conversationId) {
  const queryClient = useQueryClient();
  // The refetch covers everything that happened before the join took effect.
  useRealtimeRoom({ type: 'conversation', id: conversationId }, () =>
    refreshMessages(queryClient, conversationId),
  );
  // A refetch requests every cached page, so a closed chat keeps only its newest one.
  useEffect(
    () => () => {
      queryClient.setQueryData(getMessagesKey(conversationId), keepFirstPage);
    },
    [conversationId, queryClient],
  );
}
