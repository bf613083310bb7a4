import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AvatarStack } from '../../../components/AvatarStack';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { sizes } from '../../../theme/theme';
import { useTheme } from '../../../theme/ThemeContext';
import { formatCount } from '../../../utils/text';
import { useChatFormat } from '../chatText';
import { ConversationAvatar } from './conversations/ConversationAvatar';

export function ChatHeader({ conversation }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const title = useChatFormat().formatTitle(conversation);
  const { memberCount, otherMembers, sessionId } = conversation;
  const avatarCount = useIsNarrowScreen() ? 2 : 3;
  const avatar = <ConversationAvatar conversation={conversation} size={40} />;

  if (sessionId) {
    return (
      <ScreenHeader title={title} subtitle={formatCount(memberCount, 'member')}>
        <Touchable
          aria-label="Open the session"
          style={styles.button}
          onPress={() => navigation.navigate('Session', { sessionId }, { pop: true })}
        >
          {otherMembers.length === 0 ? (
            avatar
          ) : (
            <AvatarStack
              avatars={otherMembers.map(member => member.avatar)}
              totalCount={memberCount - 1}
              maxCount={avatarCount}
              ringColor={colors.background}
              size={28}
            />
          )}
        </Touchable>
      </ScreenHeader>
    );
  }
  const [recipient] = otherMembers;
  return (
    <ScreenHeader title={title} subtitle="Private conversation">
      {recipient && (
        <Touchable
          aria-label="Open the profile"
          style={styles.button}
          onPress={() =>
            navigation.navigate('UserProfile', { userId: recipient.userId }, { pop: true })
          }
        >
          {avatar}
        </Touchable>
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
