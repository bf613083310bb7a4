import { radii, sizes } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  outline: 'text',
  plain: 'textSecondary',
  onColor: 'onColor',
  primary: 'onPrimary',
};

export function IconButton({
  icon,
  label,
  variant = 'outline',
  color = ICON_COLORS[variant],
  disabled = false,
  onPress,
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, styles[variant], disabled && styles.disabled]}
      onPress={onPress}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
  },
  outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  onColor: { backgroundColor: colors.onColorButton },
  primary: { backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
}));
