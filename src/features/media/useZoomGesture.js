import { useEffect } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;
const MAX_TAP_DISTANCE = 12;

/** Pinch, double tap and pan for a view that takes `zoomStyle` and `handleLayout`. */
export function useZoomGesture({ isZoomed, onZoomChange }) {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
      offset.set(withTiming({ x: 0, y: 0 }));
    } else if (scale.get() === 1) {
      scale.set(withTiming(DOUBLE_TAP_SCALE));
    }
  }, [isZoomed, offset, scale]);

  const clampOffset = ({ x, y }) => {
    'worklet';
    const maxX = (size.get().width * (scale.get() - 1)) / 2;
    const maxY = (size.get().height * (scale.get() - 1)) / 2;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  };

  const pinchGesture = usePinchGesture({
    onUpdate: event => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)),
    onDeactivate: () => scheduleOnRN(onZoomChange, scale.get() > 1),
  });
  const panGesture = usePanGesture({
    enabled: isZoomed,
    onUpdate: ({ changeX, changeY }) =>
      offset.set(clampOffset({ x: offset.get().x + changeX, y: offset.get().y + changeY })),
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: () => scheduleOnRN(onZoomChange, !isZoomed),
  });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return {
    gesture: useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture),
    zoomStyle,
    handleLayout: event => size.set(event.nativeEvent.layout),
  };
}
