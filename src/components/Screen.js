import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOffline } from '../services/connectivity';
import { spacing } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';
import { OfflineBanner } from './OfflineBanner';

/** The banner goes below the content, and takes over the bottom inset while it is visible. */
function FullBleedScreen({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  return (
    <View style={styles.screen}>
      <SafeAreaInsetsContext value={isOffline ? { ...insets, bottom: 0 } : insets}>
        <View style={styles.screen}>{children}</View>
      </SafeAreaInsetsContext>
      <OfflineBanner style={{ paddingBottom: Math.max(insets.bottom, spacing.sm) }} />
    </View>
  );
}

/**
 * The root of a screen, with the offline banner between the optional `header` and `children`.
 * With `isFullBleed`, the content extends under the status bar.
 */
export function Screen({ isFullBleed = false, header, offlineMessage, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (isFullBleed) {
    return <FullBleedScreen>{children}</FullBleedScreen>;
  }
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <OfflineBanner message={offlineMessage} style={styles.banner} />
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  banner: { marginBottom: spacing.sm },
}));
