import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { fonts, maxFontScales, radii, sizes, spacing, typography } from '../theme/theme';
import { createStylesHook, useTheme } from '../theme/ThemeContext';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { Text } from './Text';

/** `label` is displayed above the input unless `isLabelHidden`; screen readers always get it. */
export function TextField({
  label,
  isLabelHidden = false,
  icon,
  accessory,
  error,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="caption" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="textSecondary" style={styles.icon} />}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={maxFontScales.label}
          placeholderTextColor={colors.textSecondary}
          style={styles.input}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {accessory}
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  icon: { marginLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: spacing.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.label.fontSize,
  },
}));
