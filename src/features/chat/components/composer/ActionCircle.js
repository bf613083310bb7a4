import { View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { radii, sizes } from '../../../../theme/theme';
import { createStylesHook } from '../../../../theme/ThemeContext';

/** The face of the composer's send and record buttons. */
export function ActionCircle({ icon }) {
  return (
    <View style={useStyles().circle}>
      <Icon name={icon} size={22} color="onPrimary" />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
