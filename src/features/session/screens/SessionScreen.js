import { AttendanceCard } from '../../participant/components/AttendanceCard';
import { DeclineSlotsRow } from '../../participant/components/DeclineSlotsRow';
import { RestaurantSection } from '../../restaurant/components/RestaurantSection';
import { ClosedSessionNotice } from '../components/detail/ClosedSessionNotice';
import { GroupUpdateCard } from '../components/detail/GroupUpdateCard';
import { SessionFooter } from '../components/detail/SessionFooter';
import { SessionLayout } from '../components/detail/SessionLayout';
import { SessionMenu } from '../components/detail/SessionMenu';
import { SessionShortcuts } from '../components/detail/SessionShortcuts';
import { SpotCard } from '../components/detail/SpotCard';
import { SlotVoting } from '../components/slots/SlotVoting';
import { createSessionScreen } from '../createSessionScreen';
import { useSessionQuery } from '../sessionQueries';
import { getFutureSlots, hasTicket, isAwaitingStart } from '../sessionRules';

function SessionDetail({ session }) {
  const query = useSessionQuery(session.id);
  const isVoting = session.status === 'voting';
  return (
    <SessionLayout
      session={session}
      query={query}
      topBarButtons={<SessionMenu session={session} />}
      footer={<SessionFooter session={session} />}
    >
      <SpotCard session={session}>
        <SessionShortcuts session={session} />
      </SpotCard>
      <ClosedSessionNotice status={session.status} />
      <GroupUpdateCard session={session} />
      {isVoting && <SlotVoting session={session} />}
      {isVoting && getFutureSlots(session).length > 0 && <DeclineSlotsRow session={session} />}
      {isAwaitingStart(session) && <AttendanceCard session={session} />}
      {hasTicket(session) && <RestaurantSection session={session} />}
    </SessionLayout>
  );
}

export const SessionScreen = createSessionScreen(SessionDetail);
