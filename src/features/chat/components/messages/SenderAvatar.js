import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../../../components/Avatar';
import { Touchable } from '../../../../components/Touchable';
import { sizes } from '../../../../theme/theme';

export function SenderAvatar({ message, style }) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`${message.senderName}'s profile`}
      disabled={!message.senderAvatar}
      style={[styles.button, style]}
      onPress={() =>
        navigation.navigate('UserProfile', { userId: message.senderId }, { pop: true })
      }
    >
      <Avatar avatar={message.senderAvatar} size={28} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
