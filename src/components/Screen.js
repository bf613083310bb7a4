import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/ThemeContext';

/** The root of a screen. With `isFullBleed`, the content extends under the status bar. */
export function Screen({ isFullBleed = false, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, !isFullBleed && { paddingTop: insets.top }]}>{children}</View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
