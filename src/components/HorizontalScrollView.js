import { useGestureHandlerRef } from '@react-navigation/stack';
import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { spacing } from '../theme/theme';

/** A row that scrolls across the screen's gutters. Swipe back and tab swipe yield to it. */
export function HorizontalScrollView(scrollProps) {
  const swipeBackRef = useGestureHandlerRef();
  // The stack's handler is a ref, which only the builder API of gesture-handler can relate to.
  const scrollGesture = useMemo(() => {
    const gesture = Gesture.Native().disallowInterruption(true);
    return swipeBackRef ? gesture.blocksExternalGesture(swipeBackRef) : gesture;
  }, [swipeBackRef]);

  return (
    <GestureDetector gesture={scrollGesture}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
        {...scrollProps}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
