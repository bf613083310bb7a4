import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../../api/errorMessages';
import { BottomSheet } from '../../../../components/BottomSheet';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { IconTile } from '../../../../components/IconTile';
import { ListRow } from '../../../../components/ListRow';
import { Text } from '../../../../components/Text';
import { useActionAfterClose } from '../../../../components/useActionAfterClose';
import { sizes, spacing } from '../../../../theme/theme';
import { useDeleteConversationMutation, useMuteConversationMutation } from '../../chatQueries';
import { useChatFormat } from '../../chatText';
import { ConversationAvatar } from './ConversationAvatar';

/** `menu` is the result of `useLongPressMenu`, with a conversation as its item. */
export function ConversationMenu({ menu }) {
  const { item: conversation, sheet, openSheet, closeSheet } = menu;
  const { formatTitle } = useChatFormat();
  const { closeThenRun, handleHidden } = useActionAfterClose(closeSheet);
  const muteMutation = useMuteConversationMutation();
  const deleteMutation = useDeleteConversationMutation();
  const muteLabel = conversation.isMuted ? 'Unmute' : 'Mute';

  function toggleMute() {
    muteMutation.mutate({ id: conversation.id, isMuted: !conversation.isMuted });
    closeSheet();
  }

  function confirmDeletion() {
    deleteMutation.reset();
    closeThenRun(() => openSheet('delete'));
  }

  return (
    <>
      <BottomSheet isVisible={sheet === 'menu'} onClose={closeSheet} onHidden={handleHidden}>
        <View style={styles.content}>
          <View style={styles.header}>
            <ConversationAvatar conversation={conversation} size={sizes.touchTarget} />
            <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {formatTitle(conversation)}
            </Text>
          </View>
          <ListRow
            aria-label={muteLabel}
            leading={<IconTile icon={conversation.isMuted ? 'bell-outline' : 'bell-off-outline'} />}
            title={muteLabel}
            onPress={toggleMute}
          />
          <ListRow
            aria-label="Delete conversation"
            leading={<IconTile icon="trash-can-outline" tone="error" />}
            title="Delete conversation"
            titleColor="error"
            onPress={confirmDeletion}
          />
        </View>
      </BottomSheet>
      <ConfirmSheet
        isDestructive
        isVisible={sheet === 'delete'}
        title="Delete this conversation?"
        message="Its messages disappear for you only. A new message brings the conversation back."
        confirmLabel="Yes, delete"
        isLoading={deleteMutation.isPending}
        error={getErrorMessage(deleteMutation.error)}
        onConfirm={() => deleteMutation.mutate(conversation.id, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  title: { flex: 1 },
});
