import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionBar } from '../../../../components/ActionBar';
import { useTimeFormat } from '../../../../utils/useTimeFormat';
import { CloseVoteBar } from '../../../restaurant/components/CloseVoteBar';
import { CloseVoteSheet } from '../../../restaurant/components/CloseVoteSheet';
import { getFutureSlots, getLockedSlot, isOrganiser } from '../../sessionRules';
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
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const openScreen = routeName => navigation.navigate(routeName, { sessionId: session.id });

  return (
    <>
      {isOrganiser(session) && session.status === 'voting' && (
        <LockBar
          session={session}
          onLock={() => setOpenSheet('lock')}
          onAddSlots={() => openScreen('EditSlots')}
        />
      )}
      {isOrganiser(session) && session.isRestaurantPending && (
        <CloseVoteBar session={session} onPress={() => setOpenSheet('closeVote')} />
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
      <LockSheet session={session} isVisible={openSheet === 'lock'} onClose={closeSheet} />
      <CloseVoteSheet
        session={session}
        isVisible={openSheet === 'closeVote'}
        onClose={closeSheet}
        onFinalised={() => openScreen('Ticket')}
      />
    </>
  );
}
