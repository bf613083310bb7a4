import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii } from '../../../../theme/theme';
import { createStylesHook } from '../../../../theme/ThemeContext';

export function VoteBar({ fraction }) {
  const styles = useStyles();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${Math.min(1, fraction) * 100}%`),
  }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: { borderRadius: radii.full, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radii.full, backgroundColor: colors.primary },
}));
