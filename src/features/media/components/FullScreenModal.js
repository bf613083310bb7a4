import { Modal, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../theme/theme';
import { createStylesHook } from '../../../theme/ThemeContext';

/** A black surface above the navigator. Its children are mounted while it is open. */
export function FullScreenModal({ isVisible, label, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, spacing.md) };
  return (
    <Modal
      visible={isVisible}
      aria-label={label}
      animationType="fade"
      navigationBarTranslucent
      statusBarTranslucent
      transparent
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <GestureHandlerRootView style={[styles.surface, padding]} onAccessibilityEscape={onClose}>
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  surface: { flex: 1, backgroundColor: colors.backdrop },
}));
