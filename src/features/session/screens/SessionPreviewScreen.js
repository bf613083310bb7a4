import { useEffect, useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { isNotFoundError, isRetryableError } from '../../../api/errors';
import { ActionBar } from '../../../components/ActionBar';
import { Notice } from '../../../components/Notice';
import { useServices } from '../../../services/ServicesContext';
import { MergePrompt } from '../../participant/components/MergePrompt';
import { useMergePreviewQuery } from '../../participant/participantQueries';
import { ClosedSessionNotice } from '../components/detail/ClosedSessionNotice';
import { SessionLayout } from '../components/detail/SessionLayout';
import { SpotCard } from '../components/detail/SpotCard';
import { SessionPlaceholder } from '../components/SessionPlaceholder';
import { SlotList } from '../components/slots/SlotList';
import { useJoinSessionMutation, useSessionPreviewQuery } from '../sessionQueries';
import { getFutureSlots, isFull, isOpen } from '../sessionRules';

const EXPIRED_LINK_MESSAGE =
  'This link has expired. To keep your answers, reload the web page and tap “Open in app” again.';

function SessionPreview({ navigation, query, shareCode, isMergeTokenInvalid }) {
  const session = query.data;
  const { haptics } = useServices();
  const joinMutation = useJoinSessionMutation({ sessionId: session.id, shareCode });
  const isMember = session.viewerParticipantId !== null || joinMutation.isSuccess;
  const votedIds = (!joinMutation.isError && joinMutation.variables) || [];

  useEffect(() => {
    if (isMember) {
      navigation.replace('Session', { sessionId: session.id });
    }
  }, [isMember, navigation, session.id]);

  function voteAndJoin(slotId) {
    haptics.playTick();
    joinMutation.mutate([...votedIds, slotId]);
  }

  const joinBar = (
    <ActionBar
      caption="Organised by"
      value={session.organiserName}
      label={isFull(session) ? 'Join the waitlist' : 'Join'}
      isLoading={joinMutation.isPending}
      onPress={() => joinMutation.mutate()}
    />
  );

  return (
    <SessionLayout session={session} query={query} footer={isOpen(session) && !isMember && joinBar}>
      <SpotCard session={session} />
      <ClosedSessionNotice status={session.status} />
      {isMergeTokenInvalid && (
        <Notice icon="link-variant-off" tone="warning" message={EXPIRED_LINK_MESSAGE} />
      )}
      {session.status === 'voting' && (
        <SlotList
          session={session}
          slots={getFutureSlots(session)}
          votedIds={votedIds}
          onToggle={voteAndJoin}
        />
      )}
    </SessionLayout>
  );
}

/** Shows a session to a non-member, and hands over to `SessionScreen` once they join or vote. */
export function SessionPreviewScreen({ navigation, route }) {
  const { shareCode, sessionId, mergeToken } = route.params;
  const query = useSessionPreviewQuery({ shareCode, sessionId });
  const mergeQuery = useMergePreviewQuery(mergeToken);
  const [isMergeDeclined, setIsMergeDeclined] = useState(false);

  if (!query.data || mergeQuery.isLoading) {
    return (
      <SessionPlaceholder
        query={query}
        unavailableMessage={isNotFoundError(query.error) && getErrorMessage(query.error)}
      />
    );
  }
  if (mergeQuery.isLoadingError && isRetryableError(mergeQuery.error)) {
    return <SessionPlaceholder query={mergeQuery} />;
  }
  if (mergeQuery.data && !isMergeDeclined) {
    return (
      <MergePrompt
        session={query.data}
        guestName={mergeQuery.data.displayName}
        mergeToken={mergeToken}
        onDecline={() => setIsMergeDeclined(true)}
      />
    );
  }
  return (
    <SessionPreview
      navigation={navigation}
      query={query}
      shareCode={shareCode}
      isMergeTokenInvalid={mergeQuery.isLoadingError}
    />
  );
}
