import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { cursorPaginationOptions } from '../../api/pagination';
import { showErrorToast } from '../../components/Toast';
import * as chatApi from './chatApi';
import {
  CONVERSATION_LIST_KEY,
  dropConversation,
  findListedConversation,
  getConversationKey,
  getMessagesKey,
  markMessageDeleted,
  updateListedConversation,
} from './chatCache';
import { useConversationRoom } from './chatEvents';

const conversationListOptions = {
  queryKey: CONVERSATION_LIST_KEY,
  queryFn: ({ pageParam }) => chatApi.listConversations(pageParam),
  ...cursorPaginationOptions,
};

export const getConversationOptions = conversationId => ({
  queryKey: getConversationKey(conversationId),
  queryFn: () => chatApi.getConversation(conversationId),
});

const getDirectConversationOptions = userId => ({
  queryKey: ['directConversation', userId],
  queryFn: () => chatApi.openDirectConversation({ userId }),
});

export const getMessagesOptions = conversationId => ({
  queryKey: getMessagesKey(conversationId),
  queryFn: ({ pageParam }) => chatApi.listMessages(conversationId, pageParam),
  ...cursorPaginationOptions,
});

export function useConversationListQuery() {
  return useInfiniteQuery(conversationListOptions);
}

export function useUnreadMessageCount() {
  const select = data => data.pages[0].unreadCount;
  return useInfiniteQuery({ ...conversationListOptions, select }).data ?? 0;
}

/** Takes one of the three ids. A session's conversation has the session's id. */
export function useConversationQuery({ sessionId, conversationId = sessionId, userId }) {
  const queryClient = useQueryClient();
  const isRequested = ({ id, kind, otherMembers }) =>
    userId ? kind === 'direct' && otherMembers[0]?.userId === userId : id === conversationId;
  return useQuery({
    ...(userId ? getDirectConversationOptions(userId) : getConversationOptions(conversationId)),
    initialData: () => findListedConversation(queryClient, isRequested),
    staleTime: 0,
  });
}

/** `data` is newest first, and live while the calling component is mounted. */
export function useMessagesQuery(conversationId) {
  useConversationRoom(conversationId);
  return useInfiniteQuery({
    ...getMessagesOptions(conversationId),
    // Structural sharing compares by index, so one insertion would copy every message.
    structuralSharing: false,
  });
}

export function useMuteConversationMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, isMuted }) => chatApi.setConversationMuted(id, { isMuted }),
    onMutate: ({ id, isMuted }) => updateListedConversation(queryClient, id, { isMuted }),
    onError(error, { id, isMuted }) {
      updateListedConversation(queryClient, id, { isMuted: !isMuted });
      showErrorToast(error);
    },
  });
}

export function useDeleteConversationMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: chatApi.deleteConversation,
    onSuccess: (response, conversationId) => dropConversation(queryClient, conversationId),
  });
}

export function useReadPositionMutation(conversationId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sequence => chatApi.setReadPosition(conversationId, { sequence }),
    onMutate: () => updateListedConversation(queryClient, conversationId, { unreadCount: 0 }),
    // Waits for the network instead of failing.
    networkMode: 'online',
  });
}

export function useDeleteMessageMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: message => chatApi.deleteMessage(message.id),
    onSuccess: (response, message) => markMessageDeleted(queryClient, message),
  });
}
