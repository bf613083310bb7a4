import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { sizes, spacing } from '../theme/theme';

const DEFAULT_KEYBOARD_CLEARANCE = 100;

/** Scrolls the focused field to `keyboardClearance` points above the keyboard. */
export function FormScrollView({
  keyboardClearance = DEFAULT_KEYBOARD_CLEARANCE,
  contentStyle,
  ...scrollProps
}) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardClearance}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: sizes.actionBarOverlap + spacing.gutter,
  },
});
