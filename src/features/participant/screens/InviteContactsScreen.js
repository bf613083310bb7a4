import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { loadNextPage } from '../../../api/pagination';
import { ActionBar } from '../../../components/ActionBar';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { CheckMark } from '../../../components/CheckMark';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ListRow } from '../../../components/ListRow';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { sizes, spacing } from '../../../theme/theme';
import { formatCount } from '../../../utils/text';
import { toggleItem } from '../../../utils/toggleItem';
import { useContactsQuery } from '../../profile/profileQueries';
import { createSessionScreen } from '../../session/createSessionScreen';
import { useSessionLink } from '../../session/useSessionLink';
import { useInviteContactsMutation } from '../participantQueries';

function ContactPicker({ session, onInvited }) {
  const contactsQuery = useContactsQuery();
  const inviteMutation = useInviteContactsMutation(session.id);
  const { shareLink } = useSessionLink(session);
  const [userIds, setUserIds] = useState([]);

  function renderContact({ item: contact }) {
    const isMember = session.participants.some(participant => participant.userId === contact.id);
    const isSelected = userIds.includes(contact.id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isSelected || isMember}
        disabled={isMember}
        leading={<Avatar avatar={contact.avatar} />}
        title={contact.displayName}
        subtitle={isMember && 'Already in the group'}
        trailing={!isMember && <CheckMark isChecked={isSelected} />}
        onPress={() => setUserIds(toggleItem(userIds, contact.id))}
      />
    );
  }

  if (!contactsQuery.data) {
    return contactsQuery.isError ? (
      <ErrorState title="We couldn't load your contacts" query={contactsQuery} />
    ) : (
      <ListSkeleton hasAvatars />
    );
  }
  if (contactsQuery.data.length === 0) {
    return (
      <EmptyState
        icon="account-multiple-outline"
        title="No contacts yet"
        message="Add people you've played with on your Profile, or share this session's link."
      >
        <Button isPill icon="export-variant" label="Share link" onPress={shareLink} />
      </EmptyState>
    );
  }
  return (
    <>
      <FlatList
        data={contactsQuery.data}
        renderItem={renderContact}
        contentContainerStyle={styles.list}
        onEndReached={() => loadNextPage(contactsQuery)}
      />
      <ActionBar
        caption="Selected"
        value={formatCount(userIds.length, 'contact')}
        label="Invite"
        disabled={userIds.length === 0}
        isLoading={inviteMutation.isPending}
        onPress={() => inviteMutation.mutate(userIds, { onSuccess: onInvited })}
      />
    </>
  );
}

function InviteContacts({ session, navigation }) {
  return (
    <Screen header={<ScreenHeader title="Invite contacts" subtitle={session.sport} />}>
      <ContactPicker session={session} onInvited={() => navigation.goBack()} />
    </Screen>
  );
}

export const InviteContactsScreen = createSessionScreen(InviteContacts);

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: sizes.actionBarOverlap },
});
