import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/theme';
import { createStylesHook, useTheme } from '../../../theme/ThemeContext';

export function getUploadLabel({ progress, isWaiting, hasFailed }) {
  if (hasFailed) {
    return 'Not uploaded';
  }
  if (isWaiting) {
    return 'Waiting for network';
  }
  return progress < 1 ? `Uploading ${Math.floor(progress * 100)}%` : 'Almost there';
}

/** Dims its parent and shows the state of an upload. `progress` is a fraction from 0 to 1. */
export function UploadOverlay({ progress = 0, isWaiting = false, hasFailed = false }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[StyleSheet.absoluteFill, styles.backdrop]} />
      {hasFailed || isWaiting ? (
        <Icon name={hasFailed ? 'alert-circle-outline' : 'wifi-off'} size={28} color="onColor" />
      ) : (
        <CircularProgress
          size={32}
          width={3}
          fill={progress * 100}
          rotation={0}
          lineCap="round"
          tintColor={colors.primary}
          backgroundColor={colors.control}
        />
      )}
      <Text variant="small" weight="semiBold" color="onColor" align="center" hasLimitedScale>
        {getUploadLabel({ progress, isWaiting, hasFailed })}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  overlay: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: spacing.sm },
  backdrop: { opacity: 0.62, backgroundColor: colors.backdrop },
}));
