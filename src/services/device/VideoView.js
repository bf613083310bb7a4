import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

/** Fills its parent and loops. It has no native controls. */
export function VideoView({ uri, isPaused, onProgress, onError }) {
  return (
    <Video
      style={StyleSheet.absoluteFill}
      source={{ uri }}
      paused={isPaused}
      repeat
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onProgress={({ currentTime, seekableDuration }) =>
        onProgress?.({ positionSec: currentTime, durationSec: seekableDuration })
      }
      // Android reports `errorString`; iOS reports `localizedDescription`.
      onError={({ error }) => onError?.(new Error(error.errorString ?? error.localizedDescription))}
    />
  );
}
