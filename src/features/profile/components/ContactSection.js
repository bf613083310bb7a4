import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '../../../components/ActionSheet';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { LoadMoreButton } from '../../../components/LoadMoreButton';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { getLongPressProps, useLongPressMenu } from '../../../components/useLongPressMenu';
import { describeSharedSessions } from '../profileText';
import { useProfileLink } from '../useProfileLink';
import { PersonRow } from './PersonRow';
import { RemoveContactSheet } from './RemoveContactSheet';

export function ContactSection({ query }) {
  const navigation = useNavigation();
  const { shareLink } = useProfileLink();
  const { item: selectedContact, openMenu, openSheet, getSheetProps } = useLongPressMenu();
  const openChat = contact => navigation.navigate('Chat', { userId: contact.id });

  const menuActions = [
    { label: 'Message', icon: 'message-text-outline', onPress: () => openChat(selectedContact) },
    {
      label: 'Remove contact',
      icon: 'account-minus-outline',
      isDestructive: true,
      onPress: () => openSheet('remove'),
    },
  ];

  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          Contacts
        </Text>
        <TextButton label="Share my profile" onPress={shareLink} />
      </View>
      {query.data.length === 0 && (
        <Notice
          icon="account-multiple-plus-outline"
          tone="neutral"
          message="No contacts yet. Share your profile, or tap a player in one of your sessions."
        />
      )}
      {query.data.map(contact => (
        <PersonRow
          key={contact.id}
          user={contact}
          subtitle={describeSharedSessions(contact)}
          {...getLongPressProps(() => openMenu(contact))}
        >
          <IconButton
            variant="plain"
            icon="message-text-outline"
            label={`Message ${contact.displayName}`}
            onPress={() => openChat(contact)}
          />
        </PersonRow>
      ))}
      <LoadMoreButton query={query} />
      {selectedContact && (
        <>
          <ActionSheet
            {...getSheetProps('menu')}
            leading={<Avatar avatar={selectedContact.avatar} />}
            title={selectedContact.displayName}
            actions={menuActions}
          />
          <RemoveContactSheet user={selectedContact} {...getSheetProps('remove')} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
