import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

// Larger than the platforms' scroll thresholds, so a horizontal list activates first.
const ACTIVATION_DISTANCE = 28;
const MAX_VERTICAL_DRIFT = 16;
const SWITCH_DISTANCE = 80;
const VELOCITY_PROJECTION_SECONDS = 0.1;

export function TabSwipeArea({ navigation, route, children }) {
  function switchTab({ canceled, translationX, velocityX }) {
    const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
    const { index, routeNames } = navigation.getState();
    const nextName = routeNames[index - Math.sign(distance)];
    if (!canceled && Math.abs(distance) >= SWITCH_DISTANCE && nextName) {
      navigation.navigate(nextName);
    }
  }

  const swipeGesture = usePanGesture({
    testID: `tab-swipe-${route.name}`,
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-MAX_VERTICAL_DRIFT, MAX_VERTICAL_DRIFT],
    onDeactivate: switchTab,
  });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View style={styles.area}>{children}</View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
