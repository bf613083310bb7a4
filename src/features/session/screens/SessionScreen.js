import { RestaurantSection } from '../../restaurant/components/RestaurantSection';
import { ClosedSessionNotice } from '../components/detail/ClosedSessionNotice';
import { SessionFooter } from '../components/detail/SessionFooter';
import { SessionLayout } from '../components/detail/SessionLayout';
import { SessionMenu } from '../components/detail/SessionMenu';
import { SessionShortcuts } from '../components/detail/SessionShortcuts';
import { SpotCard } from '../components/detail/SpotCard';
import { SessionLoader } from '../components/SessionLoader';
import { SlotVoting } from '../components/slots/SlotVoting';
import { hasTicket } from '../sessionRules';

export function SessionScreen({ route }) {
  return (
    <SessionLoader sessionId={route.params.sessionId}>
      {session => (
        <SessionLayout
          session={session}
          topBarButtons={<SessionMenu session={session} />}
          footer={<SessionFooter session={session} />}
        >
          <SpotCard session={session}>
            <SessionShortcuts session={session} />
          </SpotCard>
          <ClosedSessionNotice status={session.status} />
          {session.status === 'voting' && <SlotVoting session={session} />}
          {hasTicket(session) && <RestaurantSection session={session} />}
        </SessionLayout>
      )}
    </SessionLoader>
  );
}
