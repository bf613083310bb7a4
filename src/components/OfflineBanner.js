import { View } from 'react-native';

import { useIsOffline } from '../services/connectivity';
import { spacing } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';

/** Renders nothing while the app is online. */
export function OfflineBanner({
  message = "You're offline. We'll catch up when you're back.",
  style,
}) {
  const styles = useStyles();
  if (!useIsOffline()) {
    return null;
  }
  return (
    <View accessible role="status" aria-live="polite" style={[styles.banner, style]}>
      <Icon name="wifi-off" size={16} color="warning" />
      <Text
        variant="small"
        weight="semiBold"
        color="warning"
        hasLimitedScale
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningFill,
  },
  message: { flex: 1 },
}));
