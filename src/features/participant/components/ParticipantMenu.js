import { ActionSheet } from '../../../components/ActionSheet';
import { Avatar } from '../../../components/Avatar';
import { MutationSheet } from '../../../components/MutationSheet';
import { isolateDirection } from '../../../utils/text';
import { isAttending, isAwaitingStart, isFull, isOpen } from '../../session/sessionRules';
import {
  useGuestAttendanceMutation,
  useRemoveParticipantMutation,
  useSharePersonalLinkMutation,
  useTransferSessionMutation,
} from '../participantQueries';
import { GuestVotesSheet } from './GuestVotesSheet';

/** The organiser's menu for `participant`, which is the sheet named `menu` of `sheets`. */
export function ParticipantMenu({ session, participant, sheets: { openSheet, getSheetProps } }) {
  const attendanceMutation = useGuestAttendanceMutation(session.id, participant.id);
  const linkMutation = useSharePersonalLinkMutation(session, participant);
  const transferMutation = useTransferSessionMutation(session.id);
  const removeMutation = useRemoveParticipantMutation(session.id);
  const name = isolateDirection(participant.displayName);
  const isGuest = participant.role === 'guest';

  const guestActions = [
    session.status === 'voting' && {
      label: 'Answer for them',
      icon: 'poll',
      onPress: () => openSheet('votes'),
    },
    isAwaitingStart(session) &&
      !isAttending(participant) && {
        label: isFull(session) ? 'Add to the waitlist' : "They're playing",
        icon: 'check',
        onPress: () => attendanceMutation.mutate(true),
      },
    isAwaitingStart(session) &&
      participant.attendance !== 'declined' && {
        label: "They can't make it",
        icon: 'close',
        onPress: () =>
          isAttending(participant) ? openSheet('withdraw') : attendanceMutation.mutate(false),
      },
    { label: 'Send their personal link', icon: 'link-variant', onPress: linkMutation.mutate },
  ];
  const memberActions = [
    isOpen(session) && {
      label: 'Make organiser',
      icon: 'crown-outline',
      onPress: () => openSheet('transfer'),
    },
  ];
  const removeAction = {
    label: 'Remove from session',
    icon: 'account-remove-outline',
    isDestructive: true,
    onPress: () => openSheet('remove'),
  };

  return (
    <>
      <ActionSheet
        leading={<Avatar avatar={participant.avatar} />}
        title={participant.displayName}
        actions={[...(isGuest ? guestActions : memberActions), removeAction]}
        {...getSheetProps('menu')}
      />
      <GuestVotesSheet session={session} guest={participant} {...getSheetProps('votes')} />
      <MutationSheet
        mutation={attendanceMutation}
        variables={false}
        title={`${name} drops out?`}
        message="Their place goes to the next person."
        confirmLabel="Yes, free the place"
        isDestructive
        {...getSheetProps('withdraw')}
      />
      <MutationSheet
        mutation={transferMutation}
        variables={participant.id}
        title={`Hand over to ${name}?`}
        message="They run this session from now on. You stay in the group."
        confirmLabel="Yes, hand over"
        {...getSheetProps('transfer')}
      />
      <MutationSheet
        mutation={removeMutation}
        variables={participant.id}
        title={`Remove ${name}?`}
        message={
          isGuest
            ? 'Their votes are deleted.'
            : "Their votes are deleted and they can't rejoin unless you invite them."
        }
        confirmLabel="Yes, remove"
        isDestructive
        {...getSheetProps('remove')}
      />
    </>
  );
}
