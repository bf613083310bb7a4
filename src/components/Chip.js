import { View } from 'react-native';

import { radii, sizes, spacing } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One of several mutually exclusive choices. */
export function Chip({ label, icon, isSelected, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text weight="semiBold" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.primary },
}));
