import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../../components/Text';
import { sizes, spacing } from '../../../../theme/theme';
import { joinDetails } from '../../../../utils/text';
import { formatDaySeparator, useChatFormat } from '../../chatText';
import { DeliveryStatus } from './DeliveryStatus';
import { MessageBubble } from './MessageBubble';
import { SenderAvatar } from './SenderAvatar';

function MessageRowView({
  message,
  isOwn,
  startsDay,
  startsGroup,
  endsGroup,
  onLongPress,
  onOpenPhoto,
  onRetry,
}) {
  const { formatSentTime } = useChatFormat();
  return (
    <View>
      {startsDay && (
        <Text
          role="heading"
          variant="small"
          weight="semiBold"
          color="textSecondary"
          align="center"
          style={styles.day}
        >
          {formatDaySeparator(message.sentAt)}
        </Text>
      )}
      <View style={[styles.message, isOwn ? styles.own : styles.received]}>
        {startsGroup && (
          <Text variant="tiny" color="textSecondary" numberOfLines={1} style={styles.sender}>
            {joinDetails(!isOwn && message.senderName, formatSentTime(message.sentAt))}
          </Text>
        )}
        <MessageBubble
          message={message}
          isOwn={isOwn}
          onLongPress={() => onLongPress(message)}
          onOpenPhoto={() => onOpenPhoto(message)}
        />
        {message.delivery && <DeliveryStatus message={message} onRetry={() => onRetry(message)} />}
        {!isOwn && endsGroup && <SenderAvatar message={message} style={styles.avatar} />}
      </View>
    </View>
  );
}

export const MessageRow = memo(MessageRowView);

const styles = StyleSheet.create({
  day: { paddingTop: spacing.gutter },
  message: { gap: 3, paddingTop: spacing.xs },
  own: { alignItems: 'flex-end', paddingLeft: 64, paddingRight: spacing.gutter },
  received: {
    alignItems: 'flex-start',
    paddingLeft: spacing.sm + sizes.touchTarget,
    paddingRight: 48,
  },
  sender: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  avatar: { position: 'absolute', left: spacing.sm, bottom: 0 },
});
