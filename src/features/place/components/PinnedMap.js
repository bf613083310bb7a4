import { View } from 'react-native';

import { useServices } from '../../../services/ServicesContext';
import { radii } from '../../../theme/theme';
import { createStylesHook } from '../../../theme/ThemeContext';

/** A map with a pin at its centre. With `onCenterChange`, the user moves the map under the pin. */
export function PinnedMap({ lat, lon, onCenterChange, style }) {
  const styles = useStyles();
  const { MapView } = useServices();
  return (
    <View aria-hidden style={[styles.frame, !onCenterChange && styles.inert, style]}>
      <MapView lat={lat} lon={lon} onCenterChange={onCenterChange} />
      <View style={[styles.pin, styles.inert]} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
  pin: {
    width: 20,
    height: 20,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
  },
  inert: { pointerEvents: 'none' },
}));
