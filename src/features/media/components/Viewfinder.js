import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/ServicesContext';
import { radii, spacing } from '../../../theme/theme';
import { createStylesHook } from '../../../theme/ThemeContext';
import { formatMediaTime, MAX_VIDEO_DURATION_SEC } from '../mediaRules';
import { MediaNotice } from './MediaNotice';

/** Fills its parent. `capture` is the result of `useCameraCapture`. */
export function Viewfinder({ capture }) {
  const styles = useStyles();
  const { CameraView, permissions } = useServices();

  function openSettings() {
    capture.setFailure(null);
    permissions.openSettings();
  }

  if (capture.failure === 'camera') {
    return (
      <MediaNotice icon="camera-off-outline" message="The camera isn't available right now.">
        <Button isPill icon="refresh" label="Try again" onPress={() => capture.setFailure(null)} />
      </MediaNotice>
    );
  }
  return (
    <>
      <CameraView
        ref={capture.cameraRef}
        facing={capture.facing}
        mode={capture.mode}
        onError={() => capture.setFailure('camera')}
      />
      {capture.isRecording && (
        <View role="timer" style={styles.timer}>
          <Text weight="semiBold" color="onPrimary" style={styles.time}>
            {formatMediaTime(capture.elapsedSec)} / {formatMediaTime(MAX_VIDEO_DURATION_SEC)}
          </Text>
        </View>
      )}
      {capture.failure === 'microphone' && (
        <MediaNotice
          icon="microphone-off"
          message="Microphone access is off. Allow it in Settings to record a video."
        >
          <Button isPill label="Open Settings" onPress={openSettings} />
        </MediaNotice>
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  timer: {
    position: 'absolute',
    top: spacing.lg,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  time: { fontVariant: ['tabular-nums'] },
}));
