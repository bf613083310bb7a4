import { TextInput } from 'react-native';

import { fonts, maxFontScales, sizes, spacing, typography } from '../../../../theme/theme';
import { createStylesHook, useTheme } from '../../../../theme/ThemeContext';

const MAX_HEIGHT = 128;

/** Grows with its text up to about five lines, then scrolls. */
export function MessageInput({ value, onChangeText }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      multiline
      aria-label="Message"
      placeholder="Message"
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxFontScales.limited}
      style={[styles.input, !value && styles.empty]}
      value={value}
      onChangeText={onChangeText}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_HEIGHT,
    paddingHorizontal: spacing.gutter,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.label.fontSize,
  },
  // A multiline input can keep its height when its value is cleared.
  empty: { height: sizes.touchTarget, paddingBottom: 0, textAlignVertical: 'top' },
}));
