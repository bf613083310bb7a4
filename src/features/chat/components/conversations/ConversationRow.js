import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { CountBadge } from '../../../../components/CountBadge';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { getLongPressProps } from '../../../../components/useLongPressMenu';
import { spacing } from '../../../../theme/theme';
import { selectUserId } from '../../../auth/authSlice';
import { describeContent, formatPreview, useChatFormat } from '../../chatText';
import { convertEntryToMessage } from '../../messageRows';
import { useQueuedMessages } from '../../useMessageQueue';
import { ConversationAvatar } from './ConversationAvatar';

function usePreview({ id, kind, lastMessage }) {
  const userId = useSelector(selectUserId);
  const entry = useQueuedMessages(id).at(-1);
  if (entry) {
    const content = describeContent(convertEntryToMessage(entry, userId));
    return formatPreview(entry.errorCode ? 'Not sent' : 'Pending', content);
  }
  const senderName = kind === 'session' ? lastMessage.senderName : null;
  return formatPreview(
    lastMessage.senderId === userId ? 'You' : senderName,
    describeContent(lastMessage),
  );
}

export function ConversationRow({ conversation, onPress, onLongPress }) {
  const { formatActivityTime, formatTitle } = useChatFormat();
  const { isMuted, lastMessage, unreadCount } = conversation;
  const isUnread = unreadCount > 0;
  const title = formatTitle(conversation);
  const preview = usePreview(conversation);
  const time = formatActivityTime(lastMessage.sentAt);
  const labelParts = [
    title,
    isUnread && `${unreadCount} unread`,
    isMuted && 'muted',
    preview,
    time,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={styles.row}
      onPress={onPress}
      {...getLongPressProps(onLongPress)}
    >
      <ConversationAvatar conversation={conversation} size={52} />
      <View style={styles.text}>
        <View style={styles.line}>
          <Text variant="label" numberOfLines={1} style={styles.text}>
            {title}
          </Text>
          <Text variant="small" color="textSecondary" hasLimitedScale>
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant="small"
            weight={isUnread ? 'medium' : 'regular'}
            color={isUnread ? 'text' : 'textSecondary'}
            numberOfLines={1}
            style={styles.text}
          >
            {preview}
          </Text>
          {isMuted && <Icon name="bell-off-outline" size={16} color="textSecondary" />}
          <CountBadge count={unreadCount} tone={isMuted ? 'muted' : 'primary'} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 21 },
  text: { flex: 1 },
});
