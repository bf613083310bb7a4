import { StyleSheet, View } from 'react-native';

import { radii } from '../theme/theme';
import { Avatar } from './Avatar';

const MAX_AVATAR_COUNT = 4;
const OVERLAP = 8;

/** Shows the first four `avatars`. `ringColor` is the colour of the surface behind them. */
export function AvatarStack({ avatars, ringColor, size = 24 }) {
  if (avatars.length === 0) {
    return null;
  }
  return (
    <View style={styles.stack}>
      {avatars.slice(0, MAX_AVATAR_COUNT).map((avatar, index) => (
        <View key={index} style={[styles.ring, { backgroundColor: ringColor }]}>
          <Avatar avatar={avatar} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', paddingLeft: OVERLAP - 2 },
  ring: { marginLeft: -OVERLAP, padding: 2, borderRadius: radii.full },
});
