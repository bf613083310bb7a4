import { ActionSheet } from '../../../../components/ActionSheet';
import { MutationSheet } from '../../../../components/MutationSheet';
import { sizes } from '../../../../theme/theme';
import { useDeleteConversationMutation, useMuteConversationMutation } from '../../chatQueries';
import { useChatFormat } from '../../chatText';
import { ConversationAvatar } from './ConversationAvatar';

/** `menu` is the result of `useLongPressMenu`, with a conversation as its item. */
export function ConversationMenu({ menu }) {
  const { item: conversation, openSheet, getSheetProps } = menu;
  const { id, isMuted } = conversation;
  const { formatTitle } = useChatFormat();
  const muteMutation = useMuteConversationMutation();
  const deleteMutation = useDeleteConversationMutation();
  const actions = [
    {
      label: isMuted ? 'Unmute' : 'Mute',
      icon: isMuted ? 'bell-outline' : 'bell-off-outline',
      onPress: () => muteMutation.mutate({ id, isMuted: !isMuted }),
    },
    {
      label: 'Delete conversation',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => openSheet('delete'),
    },
  ];

  return (
    <>
      <ActionSheet
        leading={<ConversationAvatar conversation={conversation} size={sizes.touchTarget} />}
        title={formatTitle(conversation)}
        actions={actions}
        {...getSheetProps('menu')}
      />
      <MutationSheet
        mutation={deleteMutation}
        variables={id}
        title="Delete this conversation?"
        message="Its messages disappear for you only. A new message brings the conversation back."
        confirmLabel="Yes, delete"
        isDestructive
        {...getSheetProps('delete')}
      />
    </>
  );
}
