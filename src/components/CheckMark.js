import { View } from 'react-native';

import { radii } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';
import { Icon } from './Icon';

export function CheckMark({ isChecked }) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.control,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
