import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import uuid from 'react-native-uuid';
import { useDispatch } from 'react-redux';

import { showErrorToast } from '../../components/Toast';
import { groupUpdateRequested } from './groupUpdateSlice';
import * as organiserApi from './organiserApi';
import { getSessionKey } from './sessionCache';
import { useSessionMutation } from './sessionQueries';

export function useRecentSpotsQuery() {
  return useQuery({
    queryKey: ['recentSpots'],
    queryFn: organiserApi.listRecentSpots,
    select: data => data.items,
  });
}

/** `data` lists the participants to whom the server cannot send an email. */
export function useUnreachableParticipantsQuery(session) {
  return useQuery({
    queryKey: [...getSessionKey(session.id), 'unreachable', session.participants.length],
    queryFn: () => organiserApi.listUnreachableParticipants(session.id),
    placeholderData: keepPreviousData,
    select: ({ participantIds }) =>
      session.participants.filter(({ id }) => participantIds.includes(id)),
  });
}

/** A session mutation after which the organiser is offered a message for the group chat. */
export function useAnnouncedMutation(mutationFn, options) {
  const dispatch = useDispatch();
  return useSessionMutation(mutationFn, {
    onSettled: session => session && dispatch(groupUpdateRequested(session.id)),
    ...options,
  });
}

export function useUpdateSettingsMutation(sessionId) {
  return useAnnouncedMutation(body => organiserApi.updateSessionSettings(sessionId, body));
}

export function useChangeTimeMutation(sessionId) {
  return useSessionMutation(slot => organiserApi.changeLockedTime(sessionId, slot), {
    onError: showErrorToast,
  });
}

export function useReopenVotingMutation(sessionId) {
  return useAnnouncedMutation(() => organiserApi.reopenVoting(sessionId));
}

export function useVoteDeadlineMutation(sessionId) {
  return useSessionMutation(body => organiserApi.setVoteDeadline(sessionId, body));
}

export function useVoteReminderMutation(sessionId) {
  return useSessionMutation(() => organiserApi.sendVoteReminder(sessionId));
}

/** Returns the action that creates next week's session and shares it, or opens it if it exists. */
export function useRepeatAction(session) {
  const navigation = useNavigation();
  const [id] = useState(() => uuid.v4());
  const mutation = useSessionMutation(() => organiserApi.repeatSession(session.id, { id }), {
    onError: showErrorToast,
  });

  if (session.nextSessionId) {
    return {
      label: 'Open next session',
      icon: 'calendar-arrow-right',
      onPress: () => navigation.navigate('Session', { sessionId: session.nextSessionId }),
    };
  }
  const openShareStep = () =>
    navigation.navigate('ShareSession', { sessionId: id, isRepeat: true });
  return {
    label: 'Repeat next week',
    icon: 'calendar-refresh',
    isLoading: mutation.isPending,
    onPress: () => mutation.mutate(undefined, { onSuccess: openShareStep }),
  };
}
