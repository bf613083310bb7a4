import { StyleSheet, View } from 'react-native';

import { avatarColors, radii } from '../theme/theme';
import { useTheme } from '../theme/ThemeContext';
import { Icon } from './Icon';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

/**
 * A deleted account has no `avatar` and gets a silhouette.
 * @param {{avatar: import('../api/schema').Avatar | null, size?: number}} props
 */
export function Avatar({ avatar, size = 44 }) {
  const { colors } = useTheme();
  if (!avatar) {
    return (
      <View style={[styles.circle, { width: size, height: size, backgroundColor: colors.inset }]}>
        <Icon name="account-off-outline" size={size / 2} color="textSecondary" />
      </View>
    );
  }
  const backgroundColor = avatarColors[avatar.colorIndex];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text
        weight="bold"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: Math.max(11, size * 0.42), lineHeight: size }}
      >
        {avatar.initial}
      </Text>
      {avatar.photoUrl && <RemoteImage url={avatar.photoUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
});
