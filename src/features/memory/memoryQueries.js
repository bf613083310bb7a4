import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { cursorPaginationOptions } from '../../api/pagination';
import { showErrorToast } from '../../components/Toast';
import { useRealtimeEvent, useRealtimeRoom } from '../../services/RealtimeContext';
import * as memoryApi from './memoryApi';
import {
  getCommentsKey,
  getLikesKey,
  getMemoriesKey,
  refreshMemory,
  removeCachedItem,
  replaceCachedItem,
} from './memoryCache';

/** Keeps the session's memories, likes and comments live while the calling screen is mounted. */
export function useMemoryEvents(sessionId) {
  const queryClient = useQueryClient();
  const handleEvent = event => refreshMemory(queryClient, event);
  const refreshList = () => queryClient.invalidateQueries({ queryKey: getMemoriesKey(sessionId) });
  useRealtimeRoom({ type: 'session', id: sessionId }, refreshList);
  useRealtimeEvent('memory:new', handleEvent);
  useRealtimeEvent('memory:deleted', handleEvent);
  useRealtimeEvent('memory:like', handleEvent);
  useRealtimeEvent('memory:comment', handleEvent);
}

function useListQuery(queryKey, fetchPage) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    // Events are missed while the screens are closed.
    staleTime: 0,
    ...cursorPaginationOptions,
  });
}

export function useMemoriesQuery(sessionId) {
  return useListQuery(getMemoriesKey(sessionId), cursor =>
    memoryApi.listMemories(sessionId, cursor),
  );
}

export function useLikesQuery({ sessionId, id }) {
  return useListQuery(getLikesKey(sessionId, id), cursor => memoryApi.listLikes(id, cursor));
}

export function useCommentsQuery({ sessionId, id }) {
  return useListQuery(getCommentsKey(sessionId, id), cursor => memoryApi.listComments(id, cursor));
}

/** Returns the like state of `memory`, including a change that the server has not confirmed. */
export function useOptimisticLike(memory) {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: isLiked => memoryApi.setLike(memory.id, { isLiked }),
    // Requests of one scope run in order, so the last tap wins.
    scope: { id: `like:${memory.id}` },
    onSuccess: result => replaceCachedItem(queryClient, getMemoriesKey(result.sessionId), result),
    onError: showErrorToast,
  });
  const isLiked = mutation.isPending ? mutation.variables : memory.isLiked;
  return {
    isLiked,
    likeCount: memory.likeCount + Number(isLiked) - Number(memory.isLiked),
    toggleLike: () => mutation.mutate(!isLiked),
  };
}

function useDeletionMutation(queryKey, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (response, itemId) => removeCachedItem(queryClient, queryKey, itemId),
    onError: showErrorToast,
  });
}

export function useDeleteMemoryMutation(sessionId) {
  return useDeletionMutation(getMemoriesKey(sessionId), memoryApi.deleteMemory);
}

export function useDeleteCommentMutation({ sessionId, id }) {
  return useDeletionMutation(getCommentsKey(sessionId, id), commentId =>
    memoryApi.deleteComment(id, commentId),
  );
}
