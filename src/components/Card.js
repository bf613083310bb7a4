import { View } from 'react-native';

import { radii, spacing } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';
import { Touchable } from './Touchable';

/** A bordered surface. With `onPress` it is a control. */
export function Card({ isSelected = false, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, isSelected && styles.selected, style]} {...props} />;
}

const useStyles = createStylesHook(colors => ({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.accentFill },
}));
