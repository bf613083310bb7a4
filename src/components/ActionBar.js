import { View } from 'react-native';

import { shadows, sizes, spacing } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';
import { Button } from './Button';
import { ScreenFooter } from './ScreenFooter';
import { Text } from './Text';
import { useIsNarrowScreen } from './useIsNarrowScreen';

/** The dark bar with a screen's current `value` and its main button. */
export function ActionBar({ caption, value, icon, avoidsKeyboard, ...buttonProps }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  return (
    <ScreenFooter avoidsKeyboard={avoidsKeyboard} style={styles.footer}>
      <View style={styles.bar}>
        <View accessible style={styles.summary}>
          <Text variant="small" color="inverseTextSecondary" numberOfLines={1} hasLimitedScale>
            {caption}
          </Text>
          <Text variant="label" color="onColor" numberOfLines={1} hasLimitedScale>
            {value}
          </Text>
        </View>
        <Button
          isPill
          hasLimitedScale
          icon={isNarrow ? null : icon}
          disabledVariant="inverseDisabled"
          style={styles.button}
          {...buttonProps}
        />
      </View>
    </ScreenFooter>
  );
}

const useStyles = createStylesHook(colors => ({
  footer: {
    marginTop: -sizes.actionBarOverlap,
    paddingTop: 0,
    backgroundColor: colors.transparent,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
    paddingLeft: spacing.xl,
    borderRadius: 36,
    borderWidth: 1,
    borderColor: colors.inverseBorder,
    backgroundColor: colors.inverse,
    ...shadows.floating,
  },
  summary: { flex: 1 },
  button: { minWidth: 88, maxWidth: '66%' },
}));
