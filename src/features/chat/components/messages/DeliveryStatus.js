import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { getCodeMessage } from '../../../../api/errorMessages';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useIsOffline } from '../../../../services/connectivity';
import { sizes, spacing } from '../../../../theme/theme';
import { getUploadLabel } from '../../../media/components/UploadOverlay';
import { selectUploadProgress } from '../../../media/uploadProgressSlice';

// A quick response needs no status line, which would shift the list twice.
const STATUS_DELAY_MS = 800;

/** The line below a message that is still in the queue. */
export function DeliveryStatus({ message, onRetry }) {
  const isOffline = useIsOffline();
  const progress = useSelector(state => selectUploadProgress(state, message.id));
  const [isSlow, setIsSlow] = useState(isOffline);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), STATUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (message.delivery === 'failed') {
    return (
      <Touchable style={styles.failure} onPress={onRetry}>
        <View style={styles.line}>
          <Icon name="refresh" size={16} color="error" />
          <Text variant="small" weight="semiBold" color="error">
            Not sent. Tap to retry
          </Text>
        </View>
        <Text variant="small" color="textSecondary" align="right">
          {getCodeMessage(message.errorCode)}
        </Text>
      </Touchable>
    );
  }
  if (!isSlow) {
    return null;
  }
  const isWaiting = isOffline && progress === undefined;
  return (
    <View style={styles.line}>
      <Icon name="clock-outline" size={13} color="textSecondary" />
      <Text variant="tiny" color="textSecondary">
        {message.file ? getUploadLabel({ progress: progress ?? 0, isWaiting }) : 'Pending'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: 'flex-end', minHeight: sizes.touchTarget },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
