import { View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { radii, spacing } from '../../../../theme/theme';
import { createStylesHook, useTheme } from '../../../../theme/ThemeContext';
import { formatMediaTime } from '../../../media/mediaRules';
import { useVoicePlayback } from '../../useVoicePlayback';

// The bars are a progress indicator. Their heights are decoration, not the clip's amplitudes.
const BAR_HEIGHTS = [8, 16, 24, 12, 20, 14, 22, 18, 24, 10, 20, 14, 24, 12, 18, 22, 10, 16, 20, 8];

/** `color` is the key of the colour of the bubble's content. */
export function VoiceClip({ message, color, style, ...touchableProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isPlaying, positionSec, togglePlayback } = useVoicePlayback(message);
  const playedBarCount = isPlaying ? (positionSec / message.durationSec) * BAR_HEIGHTS.length : 0;
  const isOnPrimary = color === 'onPrimary';

  return (
    <Touchable
      accessibilityHint={isPlaying ? 'Stops playing' : 'Plays the message'}
      style={[style, styles.clip]}
      onPress={togglePlayback}
      {...touchableProps}
    >
      <View style={[styles.button, isOnPrimary && styles.invertedButton]}>
        <Icon
          name={isPlaying ? 'stop' : 'play'}
          size={22}
          color={isOnPrimary ? 'primary' : 'onPrimary'}
        />
      </View>
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              { height, backgroundColor: colors[color] },
              index >= playedBarCount && styles.unplayedBar,
            ]}
          />
        ))}
      </View>
      <Text variant="small" color={color} hasLimitedScale style={styles.time}>
        {formatMediaTime(positionSec ?? message.durationSec)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  clip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  invertedButton: { backgroundColor: colors.onPrimary },
  bars: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: 3, borderRadius: radii.full },
  unplayedBar: { opacity: 0.3 },
  time: { fontVariant: ['tabular-nums'] },
}));
