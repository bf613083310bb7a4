import { Easing, Keyboard, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../theme/theme';
import { createStylesHook, useTheme } from '../theme/ThemeContext';
import { Touchable } from './Touchable';

const OPEN_DURATION_MS = 360;
const CLOSE_DURATION_MS = 200;
const DISMISS_DISTANCE = 80;
const SPRING_IN = {
  from: { translateY: 600 },
  to: { translateY: 0 },
  easing: Easing.bezier(0.2, 1, 0.3, 1),
};

/**
 * The app's only modal. Its children are mounted while it is open, so their state resets.
 * iOS presents one modal at a time: open the next one, or the share sheet, from `onHidden`.
 */
export function BottomSheet({ isVisible, onClose, onHidden, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      isVisible={isVisible}
      animationIn={isMotionReduced ? 'fadeIn' : SPRING_IN}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={OPEN_DURATION_MS}
      animationOutTiming={CLOSE_DURATION_MS}
      backdropColor={colors.backdrop}
      backdropOpacity={0.6}
      backdropTransitionOutTiming={CLOSE_DURATION_MS}
      navigationBarTranslucent
      statusBarTranslucent
      style={styles.modal}
      onBackButtonPress={onClose}
      onModalHide={() => onHidden?.()}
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
        style={[
          styles.panel,
          { paddingBottom: Math.max(insets.bottom, spacing.gutter) },
          dragStyle,
        ]}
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
