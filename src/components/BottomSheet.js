import { Easing, Keyboard, Platform, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../theme/theme';
import { createStylesHook } from '../theme/ThemeContext';
import { Touchable } from './Touchable';

const OPEN_DURATION_MS = 360;
const CLOSE_DURATION_MS = 200;
const DISMISS_DISTANCE = 80;
const SLIDE_IN_ANIMATION = {
  from: { translateY: 600 },
  to: { translateY: 0 },
  easing: Easing.bezier(0.2, 1, 0.3, 1),
};

/**
 * A modal sheet. Its children are mounted while it is open, so their state resets.
 * iOS presents one modal at a time: open the next one, or the share sheet, from `onHidden`.
 */
export function BottomSheet({ isVisible, onClose, onHidden, children }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const handleHidden = () => onHidden?.();
  // `onModalHide` fires before iOS has dismissed the view controller. Only iOS has `onDismiss`.
  const hiddenProps =
    Platform.OS === 'ios' ? { onDismiss: handleHidden } : { onModalHide: handleHidden };

  return (
    <Modal
      isVisible={isVisible}
      animationIn={isMotionReduced ? 'fadeIn' : SLIDE_IN_ANIMATION}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={OPEN_DURATION_MS}
      animationOutTiming={CLOSE_DURATION_MS}
      // The library's own backdrop is a control without a label.
      customBackdrop={<View style={styles.backdrop} />}
      backdropOpacity={0.6}
      backdropTransitionOutTiming={CLOSE_DURATION_MS}
      navigationBarTranslucent
      statusBarTranslucent
      style={styles.modal}
      onBackButtonPress={onClose}
      {...hiddenProps}
    >
      <GestureHandlerRootView>
        <SheetPanel onClose={onClose}>{children}</SheetPanel>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({ onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useKeyboardState(state => state.isVisible) ? 0 : insets.bottom;
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = usePanGesture({
    runOnJS: true,
    onUpdate: event => dragOffset.set(Math.max(0, event.translationY)),
    onDeactivate: event =>
      event.translationY > DISMISS_DISTANCE ? onClose() : dragOffset.set(withSpring(0)),
  });

  // A tap that is meant to hide the keyboard must not discard the sheet's typed text.
  const handleBackdropPress = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill} onAccessibilityEscape={onClose}>
      <Touchable
        aria-label="Close"
        style={[styles.fill, { minHeight: insets.top + sizes.touchTarget }]}
        onPress={handleBackdropPress}
      />
      <Animated.View
        style={[styles.panel, { paddingBottom: Math.max(bottomInset, spacing.gutter) }, dragStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.handleArea}>
            <View style={styles.handle} />
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(colors => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: spacing.gutter },
  handle: { width: 40, height: 4, borderRadius: radii.full, backgroundColor: colors.border },
}));
