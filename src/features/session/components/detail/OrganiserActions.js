import { useNavigation } from '@react-navigation/native';

import { MutationSheet } from '../../../../components/MutationSheet';
import { useReopenVotingMutation, useRepeatAction } from '../../organiserQueries';
import { useCancelSessionMutation } from '../../sessionQueries';
import { getUnansweredParticipants, isAwaitingStart, isOpen } from '../../sessionRules';
import { ReminderSheet } from './ReminderSheet';

/** Returns the organiser's menu entries. `openSheet` opens one of `OrganiserSheets`. */
export function useOrganiserActions(session, openSheet) {
  const navigation = useNavigation();
  const repeatAction = useRepeatAction(session);
  const openScreen = routeName => navigation.navigate(routeName, { sessionId: session.id });
  if (!isOpen(session)) {
    return [repeatAction];
  }
  const votingActions = [
    { label: 'Edit times', icon: 'clock-edit-outline', onPress: () => openScreen('EditSlots') },
    { label: 'Vote deadline', icon: 'timer-sand', onPress: () => openScreen('VoteDeadline') },
  ];
  const lockedActions = [
    { label: 'Change time', icon: 'clock-edit-outline', onPress: () => openScreen('ChangeTime') },
    {
      label: 'Reopen voting',
      icon: 'lock-open-variant-outline',
      onPress: () => openSheet('reopen'),
    },
  ];
  return [
    getUnansweredParticipants(session).length > 0 && {
      label: 'Remind',
      icon: 'bell-ring-outline',
      onPress: () => openSheet('remind'),
    },
    ...(session.status === 'voting' ? votingActions : []),
    ...(isAwaitingStart(session) ? lockedActions : []),
    {
      label: 'Spot, note and players',
      icon: 'pencil-outline',
      onPress: () => openScreen('EditSession'),
    },
    repeatAction,
    {
      label: 'Cancel session',
      icon: 'calendar-remove-outline',
      isDestructive: true,
      onPress: () => openSheet('cancel'),
    },
  ];
}

export function OrganiserSheets({ session, getSheetProps }) {
  const reopenMutation = useReopenVotingMutation(session.id);
  const cancelMutation = useCancelSessionMutation(session.id);
  return (
    <>
      <ReminderSheet session={session} {...getSheetProps('remind')} />
      <MutationSheet
        mutation={reopenMutation}
        title="Reopen voting?"
        message="The time is unlocked and everyone is told. Votes are kept, and places are given out again at the next lock."
        confirmLabel="Yes, reopen"
        {...getSheetProps('reopen')}
      />
      <MutationSheet
        mutation={cancelMutation}
        title="Cancel this session?"
        message="Everyone in the group is told. You can't undo it."
        cancelLabel="Keep it"
        confirmLabel="Yes, cancel it"
        isDestructive
        {...getSheetProps('cancel')}
      />
    </>
  );
}
