import { useState } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '../../../api/errorMessages';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { spacing } from '../../../theme/theme';
import { formatCount, isolateDirection, joinDetails } from '../../../utils/text';
import { ParticipantRow } from '../components/participants/ParticipantRow';
import { SessionLoader } from '../components/SessionLoader';
import { useRemoveParticipantMutation } from '../sessionQueries';
import { isOrganiser } from '../sessionRules';

function ParticipantList({ session }) {
  const insets = useSafeAreaInsets();
  const removeMutation = useRemoveParticipantMutation(session.id);
  // The target outlives the closing animation, so the sheet's text does not change during it.
  const [target, setTarget] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);

  function confirmRemoval(participant) {
    removeMutation.reset();
    setTarget(participant);
    setIsConfirming(true);
  }

  return (
    <Screen>
      <ScreenHeader
        title="Group"
        subtitle={joinDetails(
          session.sport,
          formatCount(session.participants.length, 'person', 'people'),
        )}
      />
      <FlatList
        data={session.participants}
        renderItem={({ item }) => (
          <ParticipantRow
            session={session}
            participant={item}
            onRemove={isOrganiser(session) ? () => confirmRemoval(item) : undefined}
          />
        )}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: insets.bottom }}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={target && `Remove ${isolateDirection(target.displayName)}?`}
        message={
          target?.role === 'guest'
            ? 'Their votes are deleted.'
            : "Their votes are deleted and they can't rejoin with the link."
        }
        confirmLabel="Yes, remove"
        isDestructive
        isLoading={removeMutation.isPending}
        error={getErrorMessage(removeMutation.error)}
        onConfirm={() => removeMutation.mutate(target.id, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </Screen>
  );
}

export function ParticipantsScreen({ route }) {
  return (
    <SessionLoader sessionId={route.params.sessionId}>
      {session => <ParticipantList session={session} />}
    </SessionLoader>
  );
}
