import { View } from 'react-native';

import { radii, spacing } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';
import { Avatar } from './Avatar';
import { Text } from './Text';

const OVERLAP = 8;

/**
 * Shows `totalCount` people in at most `maxCount` circles; the last one counts those left out.
 * `ringColor` is the colour of the surface behind them.
 */
export function AvatarStack({
  avatars,
  totalCount = avatars.length,
  maxCount = 4,
  ringColor,
  size = 24,
}) {
  const styles = useStyles();
  if (avatars.length === 0) {
    return null;
  }
  const visibleAvatars = avatars.slice(0, totalCount > maxCount ? maxCount - 1 : maxCount);
  const hiddenCount = totalCount - visibleAvatars.length;
  const ringStyle = [styles.ring, { backgroundColor: ringColor }];

  return (
    <View aria-hidden style={styles.stack}>
      {visibleAvatars.map((avatar, index) => (
        <View key={index} style={ringStyle}>
          <Avatar avatar={avatar} size={size} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={ringStyle}>
          <View style={[styles.counter, { minWidth: size, height: size }]}>
            <Text variant="tiny" weight="bold" allowFontScaling={false}>
              +{hiddenCount}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  stack: { flexDirection: 'row', paddingLeft: OVERLAP - 2 },
  ring: { marginLeft: -OVERLAP, padding: 2, borderRadius: radii.full },
  counter: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
}));
