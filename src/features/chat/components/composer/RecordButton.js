import { useGestureHandlerRef } from '@react-navigation/stack';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Icon } from '../../../../components/Icon';
import { radii, sizes } from '../../../../theme/theme';
import { createStylesHook } from '../../../../theme/ThemeContext';

const HOLD_DELAY_MS = 200;
const CANCEL_DISTANCE = 90;
const HELD_SCALE = 1.3;

/** A hold records until release, and a slide to the left cancels. A tap records hands-free. */
export function RecordButton({ recorder }) {
  const styles = useStyles();
  const swipeBackRef = useGestureHandlerRef();
  const isHeld = recorder.mode === 'hold';
  const offset = useSharedValue(0);
  const heldStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: isHeld ? offset.get() : 0 },
      { scale: withSpring(isHeld ? HELD_SCALE : 1) },
    ],
  }));
  const startHandsFree = () => recorder.startRecording('handsFree');

  function handleHoldStart() {
    offset.set(0);
    recorder.startRecording('hold');
  }

  function handleSlide({ translationX }) {
    offset.set(Math.min(0, translationX));
    if (translationX <= -CANCEL_DISTANCE) {
      recorder.cancelRecording();
    }
  }

  function handleHoldEnd(event, isReleased) {
    if (isReleased) {
      recorder.sendRecording();
    } else {
      // The system interrupted the hold, with a call or with the permission prompt.
      recorder.stopRecording();
    }
  }

  // The stack's handler is a ref, which only the builder API of gesture-handler can relate to.
  const holdGesture = Gesture.Pan()
    .withTestId('record-hold')
    .runOnJS(true)
    .activateAfterLongPress(HOLD_DELAY_MS)
    .blocksExternalGesture(swipeBackRef)
    .onStart(handleHoldStart)
    .onUpdate(handleSlide)
    .onEnd(handleHoldEnd);
  const tapGesture = Gesture.Tap().runOnJS(true).onStart(startHandsFree);

  return (
    <GestureDetector gesture={Gesture.Exclusive(holdGesture, tapGesture)}>
      <View
        accessible
        role="button"
        aria-label="Record a voice message"
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={startHandsFree}
      >
        <Animated.View style={[styles.circle, heldStyle]}>
          <Icon name="microphone" size={22} color="onPrimary" />
        </Animated.View>
      </View>
    </GestureDetector>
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
