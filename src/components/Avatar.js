import { StyleSheet, View } from 'react-native';

import { avatarColors, radii } from '../theme/theme';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

/** @param {{avatar: import('../api/schema').Avatar, size?: number}} props */
export function Avatar({ avatar, size = 44 }) {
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
