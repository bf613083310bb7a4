import { View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { isRetryableError } from '../../../api/errors';
import { ErrorText } from '../../../components/ErrorText';
import { Icon } from '../../../components/Icon';
import { RemoteImage } from '../../../components/RemoteImage';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { Touchable } from '../../../components/Touchable';
import { useSheets } from '../../../components/useSheets';
import { radii, spacing } from '../../../theme/theme';
import { createStylesHook } from '../../../theme/ThemeContext';
import { MediaSourceSheet } from '../../media/components/MediaSourceSheet';
import { UploadOverlay } from '../../media/components/UploadOverlay';

/** `photo` comes from `useProfileForm`. */
export function PhotoField({ photo }) {
  const styles = useStyles();
  const { openSheet, getSheetProps } = useSheets();
  const { upload, url } = photo;
  const label = url ? 'Change photo' : 'Add a photo (optional)';
  const removeAction = {
    label: 'Remove photo',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: photo.removePhoto,
  };

  return (
    <View style={styles.field}>
      <Touchable style={styles.field} onPress={() => openSheet('source')}>
        <View style={styles.circle}>
          {url ? (
            <RemoteImage url={url} />
          ) : (
            <Icon name="camera-plus-outline" size={36} color="accent" />
          )}
          {(upload.isPending || upload.isError) && (
            <UploadOverlay
              progress={upload.progress}
              isWaiting={upload.isPaused}
              hasFailed={upload.isError}
            />
          )}
        </View>
        <Text weight="semiBold" color="accent">
          {label}
        </Text>
      </Touchable>
      <ErrorText message={getErrorMessage(upload.error)} />
      {upload.isError && (
        <View style={styles.actions}>
          {isRetryableError(upload.error) && (
            <TextButton label="Try again" onPress={() => upload.mutate(upload.variables)} />
          )}
          <TextButton label="Skip this photo" onPress={() => upload.reset()} />
        </View>
      )}
      <MediaSourceSheet
        {...getSheetProps('source')}
        title="Profile photo"
        extraActions={url ? [removeAction] : []}
        onSelect={file => upload.mutate(file)}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: { alignItems: 'center', gap: spacing.sm },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 112,
    height: 112,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
  },
  actions: { flexDirection: 'row', gap: spacing.xl },
}));
