import { useNavigation } from '@react-navigation/native';

import { ActionBar } from '../../../../components/ActionBar';
import { useSheets } from '../../../../components/useSheets';
import { useTimeFormat } from '../../../../utils/useTimeFormat';
import { CloseVoteBar } from '../../../restaurant/components/CloseVoteBar';
import { CloseVoteSheet } from '../../../restaurant/components/CloseVoteSheet';
import { useRepeatAction } from '../../organiserQueries';
import { getFutureSlots, getLockedSlot, isOpen, isOrganiser } from '../../sessionRules';
import { getLeaders } from '../../votes';
import { LockSheet } from '../slots/LockSheet';

function LockBar({ session, onLock, onAddSlots }) {
  const { formatWeekdayAndTime } = useTimeFormat();
  const slots = getFutureSlots(session);
  if (slots.length === 0) {
    return (
      <ActionBar
        caption="Voting"
        value="No times left"
        icon="plus"
        label="New times"
        onPress={onAddSlots}
      />
    );
  }
  const leaderLabels = getLeaders(slots).map(slot => formatWeekdayAndTime(slot.localStart));
  return (
    <ActionBar
      caption={leaderLabels.length > 1 ? 'Tied for most votes' : 'Most votes'}
      value={leaderLabels.join(', ') || 'None yet'}
      icon="lock"
      label="Lock"
      onPress={onLock}
    />
  );
}

/** The viewer's next step. The sheets stay mounted, so they can close after the status changes. */
export function SessionFooter({ session }) {
  const navigation = useNavigation();
  const { formatWeekdayAndTime } = useTimeFormat();
  const { openSheet, getSheetProps } = useSheets();
  const repeatAction = useRepeatAction(session);
  const openScreen = routeName => navigation.navigate(routeName, { sessionId: session.id });

  return (
    <>
      {isOrganiser(session) && session.status === 'voting' && (
        <LockBar
          session={session}
          onLock={() => openSheet('lock')}
          onAddSlots={() => openScreen('EditSlots')}
        />
      )}
      {isOrganiser(session) && session.isRestaurantPending && (
        <CloseVoteBar session={session} onPress={() => openSheet('closeVote')} />
      )}
      {session.status === 'finalised' && (
        <ActionBar
          caption="All set"
          value={formatWeekdayAndTime(getLockedSlot(session).localStart)}
          icon="ticket-confirmation"
          label="View ticket"
          onPress={() => openScreen('Ticket')}
        />
      )}
      {isOrganiser(session) && !isOpen(session) && !session.isRestaurantPending && (
        <ActionBar caption="Same group" value="Play again" {...repeatAction} />
      )}
      <LockSheet session={session} {...getSheetProps('lock')} />
      <CloseVoteSheet
        session={session}
        {...getSheetProps('closeVote')}
        onFinalised={() => openScreen('Ticket')}
      />
    </>
  );
}
