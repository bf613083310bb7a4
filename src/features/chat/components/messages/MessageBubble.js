import { Pressable, View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { getLongPressProps } from '../../../../components/useLongPressMenu';
import { radii, spacing } from '../../../../theme/theme';
import { createStylesHook } from '../../../../theme/ThemeContext';
import { MediaImage } from '../../../media/components/MediaImage';
import { describeContent } from '../../chatText';
import { MessageText } from './MessageText';
import { VoiceClip } from './VoiceClip';

const MEDIA_WIDTH = 220;
const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 1.8;

function getPhotoSize({ width, height }) {
  const aspectRatio = width && height ? width / height : 1;
  const clampedRatio = Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return { width: MEDIA_WIDTH, height: Math.round(MEDIA_WIDTH / clampedRatio) };
}

export function MessageBubble({ message, isOwn, onLongPress, onOpenPhoto }) {
  const styles = useStyles();
  const isQueued = Boolean(message.delivery);
  const color = isOwn && !isQueued ? 'onPrimary' : 'text';
  const bubbleStyle = [
    styles.bubble,
    isOwn ? styles.own : styles.received,
    isQueued && styles.queued,
  ];
  const pressableProps = {
    'aria-label': `${isOwn ? 'You' : message.senderName}: ${describeContent(message)}`,
    ...getLongPressProps(onLongPress),
  };

  if (message.deleted) {
    return (
      <View style={[bubbleStyle, styles.text, styles.deleted]}>
        <Icon name="cancel" size={16} color="textSecondary" />
        <Text color="textSecondary">{describeContent(message)}</Text>
      </View>
    );
  }
  if (message.type === 'photo') {
    return (
      <Touchable style={bubbleStyle} onPress={onOpenPhoto} {...pressableProps}>
        <MediaImage url={message.thumbnailUrl ?? message.mediaUrl} style={getPhotoSize(message)} />
      </Touchable>
    );
  }
  if (message.type === 'voice') {
    return (
      <VoiceClip
        message={message}
        color={color}
        style={[bubbleStyle, styles.voice]}
        {...pressableProps}
      />
    );
  }
  return (
    <Pressable role="group" style={[bubbleStyle, styles.text]} {...pressableProps}>
      <MessageText body={message.body} color={color} onLongPress={onLongPress} />
    </Pressable>
  );
}

const useStyles = createStylesHook(colors => ({
  bubble: { maxWidth: '100%', borderRadius: radii.tile, overflow: 'hidden' },
  own: { borderBottomRightRadius: 6, backgroundColor: colors.primary },
  received: { borderBottomLeftRadius: 6, backgroundColor: colors.inset },
  queued: { backgroundColor: colors.accentFill },
  text: { paddingHorizontal: 13, paddingVertical: 9 },
  voice: { width: MEDIA_WIDTH },
  deleted: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.transparent,
  },
}));
