import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { LoadMoreButton } from '../../../components/LoadMoreButton';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { useSheets } from '../../../components/useSheets';
import { useServices } from '../../../services/ServicesContext';
import { describeSharedSessions } from '../profileText';
import { useProfileLink } from '../useProfileLink';
import { PersonRow } from './PersonRow';
import { RemoveContactSheet } from './RemoveContactSheet';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Options' }];

export function ContactSection({ query }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { shareLink } = useProfileLink();
  const [selectedContact, setSelectedContact] = useState(null);
  const { openSheet, getSheetProps } = useSheets();
  const openChat = contact => navigation.navigate('Chat', { userId: contact.id });

  function openMenu(contact) {
    haptics.playLongPress();
    setSelectedContact(contact);
    openSheet('menu');
  }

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
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => openMenu(contact)}
          onLongPress={() => openMenu(contact)}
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
