import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';

import { cursorPaginationOptions } from '../../api/pagination';
import { showErrorToast } from '../../components/Toast';
import * as sessionApi from './sessionApi';
import {
  getSessionKey,
  selectLatestRevision,
  SESSION_LISTS_KEY,
  storeSession,
} from './sessionCache';
import { endMembership, useSessionRoom } from './sessionEvents';

export function useSessionListQuery(period) {
  return useInfiniteQuery({
    queryKey: [...SESSION_LISTS_KEY, period],
    queryFn: ({ pageParam }) => sessionApi.listSessions({ period, cursor: pageParam }),
    ...cursorPaginationOptions,
  });
}

export function useSessionQuery(sessionId) {
  const queryClient = useQueryClient();
  useSessionRoom(sessionId);
  return useQuery({
    queryKey: getSessionKey(sessionId),
    queryFn: async () => selectLatestRevision(queryClient, await sessionApi.getSession(sessionId)),
  });
}

/** Loads the session behind `shareCode`, or the public session `sessionId`. */
export function useSessionPreviewQuery({ shareCode, sessionId }) {
  return useQuery({
    queryKey: ['sessionPreview', shareCode ?? sessionId],
    queryFn: () =>
      shareCode ? sessionApi.previewSession(shareCode) : sessionApi.getSession(sessionId),
    // A preview states whether the viewer is a member, so it must not outlive its screen.
    gcTime: 0,
  });
}

export function useShareCodeLookupMutation() {
  return useMutation({ mutationFn: sessionApi.previewSession });
}

/** A mutation whose `mutationFn` resolves to the updated session. */
export function useSessionMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: session => storeSession(queryClient, session),
    ...options,
  });
}

export function useCreateSessionMutation() {
  return useSessionMutation(sessionApi.createSession, { onError: showErrorToast });
}

/** Joins the session, and votes for `slotIds` in the same request if they are given. */
export function useJoinSessionMutation({ sessionId, shareCode }) {
  const joinSession = () =>
    shareCode ? sessionApi.joinSession({ shareCode }) : sessionApi.joinPublicSession(sessionId);
  return useSessionMutation(
    slotIds =>
      slotIds ? sessionApi.setSlotVotes(sessionId, { slotIds, shareCode }) : joinSession(),
    { onError: showErrorToast },
  );
}

export function useAddSlotsMutation(sessionId) {
  return useSessionMutation(body => sessionApi.addSlots(sessionId, body), {
    onError: showErrorToast,
  });
}

export function useRemoveSlotMutation(sessionId) {
  return useSessionMutation(slotId => sessionApi.removeSlot(sessionId, slotId), {
    onError: showErrorToast,
  });
}

export function useLockSessionMutation(sessionId) {
  return useSessionMutation(body => sessionApi.lockSession(sessionId, body));
}

export function useCancelSessionMutation(sessionId) {
  return useSessionMutation(() => sessionApi.cancelSession(sessionId));
}

export function useLeaveSessionMutation(sessionId, { onLeft }) {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: () => sessionApi.leaveSession(sessionId),
    onSuccess() {
      onLeft();
      dispatch(endMembership(sessionId));
    },
    onError: showErrorToast,
  });
}
