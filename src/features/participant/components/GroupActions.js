import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { MutationSheet } from '../../../components/MutationSheet';
import { useSheets } from '../../../components/useSheets';
import { spacing } from '../../../theme/theme';
import { useReplaceShareCodeMutation } from '../participantQueries';
import { AddGuestSheet } from './AddGuestSheet';

/** The organiser's ways to control who is in the group. */
export function GroupActions({ session }) {
  const navigation = useNavigation();
  const { openSheet, getSheetProps } = useSheets();
  const replaceMutation = useReplaceShareCodeMutation(session.id);

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="account-multiple-plus-outline" tone="accent" />}
        title="Invite contacts"
        onPress={() => navigation.navigate('InviteContacts', { sessionId: session.id })}
      />
      <ListRow
        leading={<IconTile icon="account-edit-outline" tone="accent" />}
        title="Add a player by name"
        onPress={() => openSheet('addGuest')}
      />
      <ListRow
        leading={<IconTile icon="link-variant-off" />}
        title="Replace the link"
        subtitle={`The code is ${session.shareCode}`}
        onPress={() => openSheet('replace')}
      />
      <AddGuestSheet sessionId={session.id} {...getSheetProps('addGuest')} />
      <MutationSheet
        mutation={replaceMutation}
        title="Replace the link?"
        message="The old link and code stop working. Everyone stays in the group, but guests need the new link to answer."
        confirmLabel="Yes, replace it"
        isDestructive
        {...getSheetProps('replace')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingVertical: spacing.xs },
});
