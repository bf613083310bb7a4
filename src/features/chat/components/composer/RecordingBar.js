import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { radii, sizes, spacing } from '../../../../theme/theme';
import { createStylesHook } from '../../../../theme/ThemeContext';
import { formatMediaTime } from '../../../media/mediaRules';
import { MAX_VOICE_DURATION_SEC } from '../../useVoiceRecorder';

const COUNTDOWN_SEC = 10;
const HINTS = { hold: 'Slide to cancel', handsFree: 'Recording', stopped: 'Ready to send' };

function getHint({ mode, elapsedSec }) {
  const remainingSec = MAX_VOICE_DURATION_SEC - elapsedSec;
  const isNearLimit = mode !== 'stopped' && remainingSec <= COUNTDOWN_SEC;
  return isNearLimit ? `Stops in ${remainingSec} s` : HINTS[mode];
}

/** Covers the composer's input while `recorder` is recording. */
export function RecordingBar({ recorder }) {
  const styles = useStyles();
  const isHeld = recorder.mode === 'hold';
  const isStopped = recorder.mode === 'stopped';

  return (
    <View style={[StyleSheet.absoluteFill, styles.bar]}>
      {!isHeld && (
        <IconButton
          icon="trash-can-outline"
          color="error"
          label="Discard recording"
          onPress={recorder.cancelRecording}
        />
      )}
      <View style={[styles.pill, isStopped && styles.stoppedPill]}>
        <Icon
          name={isStopped ? 'microphone' : 'record'}
          size={18}
          color={isStopped ? 'accent' : 'error'}
        />
        <Text role="timer" variant="label" hasLimitedScale style={styles.time}>
          {formatMediaTime(recorder.elapsedSec)}
        </Text>
        <View style={styles.hint}>
          {isHeld && <Icon name="chevron-left" color="textSecondary" />}
          <Text color="textSecondary" numberOfLines={1} hasLimitedScale>
            {getHint(recorder)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    backgroundColor: colors.background,
  },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.errorFill,
  },
  stoppedPill: { backgroundColor: colors.accentFill },
  time: { fontVariant: ['tabular-nums'] },
  hint: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
}));
