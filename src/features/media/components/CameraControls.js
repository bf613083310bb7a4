import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radii, sizes, spacing } from '../../../theme/theme';
import { createStylesHook, useTheme } from '../../../theme/ThemeContext';
import { MAX_VIDEO_DURATION_SEC } from '../mediaRules';

const SHUTTER_SIZE = 76;
const MODE_LABELS = { photo: 'Photo', video: 'Video' };
const SHUTTER_LABELS = { photo: 'Take photo', video: 'Start recording' };

function ModePicker({ capture }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Camera mode" style={styles.modes}>
      {Object.entries(MODE_LABELS).map(([mode, label]) => (
        <Touchable
          key={mode}
          role="radio"
          aria-checked={mode === capture.mode}
          disabled={capture.isCapturing}
          style={[styles.mode, mode === capture.mode && styles.selectedMode]}
          onPress={() => capture.selectMode(mode)}
        >
          <Text weight="semiBold" color={mode === capture.mode ? 'primary' : 'onColor'}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** `capture` is the result of `useCameraCapture`. */
export function CameraControls({ capture, allowVideo }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { mode, isCapturing, isRecording } = capture;

  return (
    <View style={styles.controls}>
      <View style={styles.shutterRow}>
        <View style={styles.spacer} />
        <Touchable
          aria-label={isRecording ? 'Stop recording' : SHUTTER_LABELS[mode]}
          disabled={capture.failure === 'camera' || (isCapturing && !isRecording)}
          style={styles.shutter}
          onPress={isRecording ? capture.stopRecording : capture.captureFile}
        >
          <CircularProgress
            size={SHUTTER_SIZE}
            width={4}
            fill={(capture.elapsedSec / MAX_VIDEO_DURATION_SEC) * 100}
            rotation={0}
            tintColor={colors.primary}
            backgroundColor={colors.onColor}
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.disc, styles[mode], isRecording && styles.stopSquare]} />
        </Touchable>
        <IconButton
          variant="onColor"
          icon="camera-flip-outline"
          label="Switch camera"
          disabled={isCapturing}
          onPress={capture.switchFacing}
        />
      </View>
      {allowVideo && <ModePicker capture={capture} />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  controls: { gap: spacing.gutter, paddingTop: spacing.lg },
  shutterRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  spacer: { width: sizes.touchTarget },
  shutter: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
  },
  disc: { width: 60, height: 60, borderRadius: radii.full },
  photo: { backgroundColor: colors.onColor },
  video: { backgroundColor: colors.alert },
  stopSquare: { width: 30, height: 30, borderRadius: spacing.sm },
  modes: {
    flexDirection: 'row',
    alignSelf: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.inverse,
  },
  mode: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.full,
  },
  selectedMode: { backgroundColor: colors.inverseBorder },
}));
