import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';
import { ListRow } from './ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;
const TOGGLE_DURATION_MS = 150;

/** A `ListRow` that toggles `value`. The whole row is the control. */
export function SwitchRow({ value, onValueChange, ...rowProps }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TOGGLE_DURATION_MS }) },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbStyle]} />
        </View>
      }
      onPress={() => onValueChange(!value)}
      {...rowProps}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.onColor,
  },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
