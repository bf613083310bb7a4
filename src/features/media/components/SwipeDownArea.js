import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const ACTIVATION_DISTANCE = 16;
const DISMISS_DISTANCE = 110;

/** Moves `children` with a downward drag, and calls `onDismiss` after a long one. */
export function SwipeDownArea({ isEnabled, onDismiss, children }) {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dragGesture = usePanGesture({
    enabled: isEnabled,
    runOnJS: true,
    maxPointers: 1,
    activeOffsetY: ACTIVATION_DISTANCE,
    failOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: event => offset.set(Math.max(0, event.translationY)),
    onDeactivate: event => {
      offset.set(withSpring(0));
      if (event.translationY > DISMISS_DISTANCE) {
        onDismiss();
      }
    },
  });

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-x">
      <Animated.View style={[styles.area, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
