import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { radii, spacing } from '../../../theme/theme';
import { createStylesHook, useTheme } from '../../../theme/ThemeContext';

/** Yellow text is unreadable on white, so the light theme puts the yellow behind it. */
export function Tagline() {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <View accessible role="heading" style={styles.tagline}>
      <Text variant="display">Pick a time. Play.</Text>
      <View style={[styles.secondLine, !isDark && styles.highlight]}>
        <Text variant="display" color={isDark ? 'primary' : 'onPrimary'}>
          Eat together.
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  tagline: { alignItems: 'flex-start' },
  secondLine: { paddingBottom: spacing.xs },
  highlight: {
    marginVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.control,
    backgroundColor: colors.primary,
    transform: [{ rotate: '-1.5deg' }],
  },
}));
