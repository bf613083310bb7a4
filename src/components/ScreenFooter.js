import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';

/** Holds a screen's main action below its scroll view, clear of the home bar and the keyboard. */
export function ScreenFooter({ avoidsKeyboard = true, style, children }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.gutter);
  return (
    <KeyboardStickyView
      enabled={avoidsKeyboard}
      offset={{ opened: paddingBottom - spacing.sm }}
      style={[styles.footer, { paddingBottom }, style]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(colors => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
}));
