import { View } from 'react-native';

import { radii } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';
import { Text } from './Text';

const MAX_COUNT = 99;

/** Decorative: the enclosing control's label must state the count. Renders nothing for 0. */
export function CountBadge({ count, isMuted = false, style }) {
  const styles = useStyles();
  if (!count) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.badge, isMuted && styles.muted, style]}>
      <Text
        variant="tiny"
        weight="bold"
        color={isMuted ? 'text' : 'onPrimary'}
        maxFontSizeMultiplier={1.3}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  muted: { backgroundColor: colors.border },
}));
