import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const SLIDE_DISTANCE = 80;

/** Slides its children up once. Reanimated skips the animation when motion is reduced. */
export function SlideIn({ children }) {
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => {
    offset.set(withSpring(0));
  }, [offset]);
  return <Animated.View style={slideStyle}>{children}</Animated.View>;
}
