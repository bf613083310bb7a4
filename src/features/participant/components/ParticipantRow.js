import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { joinDetails } from '../../../utils/text';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { getFutureSlots, isOrganiser } from '../../session/sessionRules';

const ROLE_LABELS = { organiser: 'Organiser', guest: 'Guest' };

export function ParticipantRow({ session, participant, onOpenMenu }) {
  const navigation = useNavigation();
  const { formatWeekdayAndTime } = useTimeFormat();
  const { id, userId, displayName, waitlistPosition } = participant;
  const isViewer = id === session.viewerParticipantId;
  const votedTimes = getFutureSlots(session)
    .filter(slot => slot.voterIds.includes(id))
    .map(slot => formatWeekdayAndTime(slot.localStart));

  return (
    <View style={styles.row}>
      <View style={styles.person}>
        <ListRow
          leading={<Avatar avatar={participant.avatar} />}
          title={displayName}
          subtitle={joinDetails(
            isViewer && 'You',
            ROLE_LABELS[participant.role],
            waitlistPosition && `Number ${waitlistPosition}`,
            session.status === 'voting' && votedTimes.join(', '),
          )}
          onPress={
            userId && !isViewer ? () => navigation.navigate('UserProfile', { userId }) : undefined
          }
        />
      </View>
      {isOrganiser(session) && !isViewer && (
        <IconButton
          variant="plain"
          icon="dots-horizontal"
          label={`Options for ${displayName}`}
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  person: { flex: 1 },
});
