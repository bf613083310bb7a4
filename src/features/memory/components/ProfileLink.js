import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme/theme';

export function ProfileLink({ user, style, children }) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`${user.displayName}'s profile`}
      style={[styles.link, style]}
      onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
