import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Card } from '../../../../components/Card';
import { IconButton } from '../../../../components/IconButton';
import { IconTile } from '../../../../components/IconTile';
import { ListRow } from '../../../../components/ListRow';
import { spacing } from '../../../../theme/theme';
import { formatNames } from '../../../../utils/text';
import { groupUpdateHandled, selectIsGroupUpdateDue } from '../../groupUpdateSlice';
import { useUnreachableParticipantsQuery } from '../../organiserQueries';
import { isOrganiser } from '../../sessionRules';
import { useSessionLink } from '../../useSessionLink';

function UpdatePrompt({ session }) {
  const dispatch = useDispatch();
  const { shareLink } = useSessionLink(session);
  const { data: participants = [] } = useUnreachableParticipantsQuery(session);
  const names = formatNames(
    participants.map(participant => participant.displayName),
    { maxNameCount: 12 },
  );
  const dismissPrompt = () => dispatch(groupUpdateHandled(session));

  return (
    <Card style={styles.card}>
      <View style={styles.prompt}>
        <ListRow
          leading={<IconTile icon="export-variant" tone="primary" />}
          title="Tell the group chat"
          subtitle={names ? `We can't email ${names}.` : 'Your message is ready to send.'}
          onPress={() => shareLink().then(dismissPrompt)}
        />
      </View>
      <IconButton variant="plain" icon="close" label="Dismiss" onPress={dismissPrompt} />
    </Card>
  );
}

/** After a change of plan, shows the organiser who may not hear of it. */
export function GroupUpdateCard({ session }) {
  const isDue = useSelector(state => selectIsGroupUpdateDue(state, session));
  return isDue && isOrganiser(session) ? <UpdatePrompt session={session} /> : null;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  prompt: { flex: 1 },
});
