import { Avatar } from '../../../../components/Avatar';
import { IconButton } from '../../../../components/IconButton';
import { ListRow } from '../../../../components/ListRow';
import { formatCount, joinDetails } from '../../../../utils/text';
import { getVotedIds } from '../../votes';

const ROLE_LABELS = { organiser: 'Organiser', guest: 'Guest' };

function describeAnswer(session, participant) {
  const voteCount = getVotedIds(session.slots, participant.id).length;
  if (participant.attendance === 'confirmed') {
    return 'Going';
  }
  if (voteCount === 0) {
    return 'No answer yet';
  }
  return session.lockedSlotId
    ? 'Voted for another time'
    : `Can make ${formatCount(voteCount, 'time')}`;
}

export function ParticipantRow({ session, participant, onRemove }) {
  const isViewer = participant.id === session.viewerParticipantId;
  return (
    <ListRow
      leading={<Avatar avatar={participant.avatar} />}
      title={participant.displayName}
      subtitle={joinDetails(
        isViewer && 'You',
        ROLE_LABELS[participant.role],
        describeAnswer(session, participant),
      )}
      trailing={
        onRemove &&
        !isViewer && (
          <IconButton
            variant="plain"
            icon="account-remove-outline"
            label={`Remove ${participant.displayName}`}
            onPress={onRemove}
          />
        )
      }
    />
  );
}
