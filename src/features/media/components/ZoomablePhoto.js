import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { RemoteImage } from '../../../components/RemoteImage';
import { useZoomGesture } from '../useZoomGesture';
import { MediaNotice } from './MediaNotice';

/** Shows the whole photo. Its cached thumbnail stands in until the original has loaded. */
export function ZoomablePhoto({ photo, label, isZoomed, onZoomChange }) {
  const { gesture, zoomStyle, handleLayout } = useZoomGesture({ isZoomed, onZoomChange });
  const notice = <MediaNotice icon="image-off-outline" message="We couldn't load this photo." />;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View
        accessible
        role="img"
        aria-label={label}
        accessibilityActions={[{ name: 'zoom', label: isZoomed ? 'Zoom out' : 'Zoom in' }]}
        style={styles.frame}
        onAccessibilityAction={() => onZoomChange(!isZoomed)}
        onLayout={handleLayout}
      >
        <Animated.View style={[styles.photo, zoomStyle]}>
          <RemoteImage
            url={photo.thumbnailUrl ?? photo.url}
            resizeMode="contain"
            fallback={notice}
          />
          {photo.thumbnailUrl && <RemoteImage url={photo.url} resizeMode="contain" />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1 },
});
