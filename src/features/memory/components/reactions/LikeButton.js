import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '../../../../components/Icon';
import { Touchable } from '../../../../components/Touchable';
import { useServices } from '../../../../services/ServicesContext';
import { sizes } from '../../../../theme/theme';

const PULSE_SCALE = 1.35;
const PULSE_DURATION_MS = 110;

export function LikeButton({ isLiked, onPress }) {
  const { haptics } = useServices();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    haptics.playTick();
    scale.set(
      withSequence(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), withSpring(1)),
    );
    onPress();
  }

  return (
    <Touchable aria-label={isLiked ? 'Unlike' : 'Like'} style={styles.button} onPress={handlePress}>
      <Animated.View style={pulseStyle}>
        <Icon
          name={isLiked ? 'heart' : 'heart-outline'}
          size={28}
          color={isLiked ? 'primary' : 'onColor'}
        />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    aspectRatio: 1,
  },
});
