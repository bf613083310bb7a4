import { ActivityIndicator } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radii, sizes, spacing } from '../../../theme/theme';
import { createStylesHook, useTheme } from '../../../theme/ThemeContext';

/** The compact action at the end of a `PersonRow`. */
export function RowButton({ label, icon, isLoading, ...touchableProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-busy={isLoading} disabled={isLoading} style={styles.button} {...touchableProps}>
      {isLoading ? <ActivityIndicator color={colors.text} /> : <Icon name={icon} size={16} />}
      <Text hasLimitedScale variant="small" weight="semiBold" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '45%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.inset,
  },
  label: { flexShrink: 1 },
}));
