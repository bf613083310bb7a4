import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../theme/theme';
import { useTheme } from '../theme/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { fill: 'inset', border: 'border', content: 'text' },
  contrast: { fill: 'text', border: 'text', content: 'background' },
  destructive: { fill: 'errorFill', border: 'errorFill', content: 'error' },
  link: { fill: 'transparent', border: 'transparent', content: 'accent' },
  disabled: { fill: 'inset', border: 'inset', content: 'textSecondary' },
  inverseDisabled: {
    fill: 'inverseBorder',
    border: 'inverseBorder',
    content: 'inverseTextSecondary',
  },
};

export function Button({
  label,
  icon,
  trailingIcon,
  variant = 'primary',
  disabledVariant = 'disabled',
  isPill = false,
  hasLimitedScale = false,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANT_COLORS[disabled ? disabledVariant : variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        isPill && styles.pill,

        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} color={content} />}
      <Text
        variant="label"
        weight="bold"
        color={content}
        align="center"
        hasLimitedScale={hasLimitedScale}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  pill: { paddingHorizontal: spacing.gutter, borderRadius: radii.full },
  label: { flexShrink: 1 },
});
