import { useState } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { RemoteImage } from '../../../components/RemoteImage';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/ServicesContext';
import { radii, spacing } from '../../../theme/theme';
import { createStylesHook, useTheme } from '../../../theme/ThemeContext';
import { formatMediaTime } from '../mediaRules';
import { MediaNotice } from './MediaNotice';

/** Plays `uri` from mount. A tap pauses it. `onError` lets the owner renew an expired `uri`. */
export function VideoPlayer({ uri, posterUrl, onError }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { VideoView } = useServices();
  const [isPaused, setIsPaused] = useState(false);
  const [progress, setProgress] = useState(null);
  const [failedUri, setFailedUri] = useState(null);
  const isLoading = progress === null;
  const poster = posterUrl && <RemoteImage url={posterUrl} resizeMode="contain" />;

  function handleError() {
    setFailedUri(uri);
    setProgress(null);
    onError?.();
  }

  if (failedUri === uri) {
    return (
      <View style={styles.player}>
        {poster}
        <MediaNotice icon="video-off-outline" message="We couldn't play this video.">
          <Button isPill icon="refresh" label="Try again" onPress={() => setFailedUri(null)} />
        </MediaNotice>
      </View>
    );
  }

  const { positionSec = 0, durationSec = 0 } = progress ?? {};
  const playedPercent = durationSec > 0 ? (positionSec / durationSec) * 100 : 0;
  return (
    <View style={styles.player}>
      <VideoView uri={uri} isPaused={isPaused} onProgress={setProgress} onError={handleError} />
      {isLoading && poster}
      {isLoading && !isPaused && (
        <ActivityIndicator aria-label="Loading" size="large" color={colors.onColor} />
      )}
      <Pressable
        role="button"
        aria-label={isPaused ? 'Play video' : 'Pause video'}
        style={[StyleSheet.absoluteFill, styles.touchArea]}
        onPress={() => setIsPaused(!isPaused)}
      >
        <View style={styles.controls}>
          <Icon name={isPaused ? 'play' : 'pause'} size={24} color="onColor" />
          <View style={styles.track}>
            <View style={[styles.played, { width: `${playedPercent}%` }]} />
          </View>
          <Text variant="small" weight="medium" color="onColor" style={styles.time}>
            {formatMediaTime(positionSec)} / {formatMediaTime(Math.round(durationSec))}
          </Text>
        </View>
      </Pressable>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  player: { flex: 1, justifyContent: 'center' },
  touchArea: { justifyContent: 'flex-end', padding: spacing.md },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    opacity: 0.9,
    backgroundColor: colors.inverse,
  },
  track: { flex: 1, borderRadius: radii.full, overflow: 'hidden', backgroundColor: colors.control },
  played: { height: 4, backgroundColor: colors.primary },
  time: { fontVariant: ['tabular-nums'] },
}));
