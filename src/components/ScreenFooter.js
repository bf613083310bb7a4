import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/theme';

/** Holds a screen's main action below its scroll view, clear of the home bar and the keyboard. */
export function ScreenFooter({ style, children }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.gutter);
  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - spacing.sm }}
      style={[styles.footer, { paddingBottom }, style]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
