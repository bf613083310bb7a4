import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderTitle } from '../../../components/HeaderTitle';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../theme/theme';
import { FullScreenModal } from './FullScreenModal';
import { SwipeDownArea } from './SwipeDownArea';
import { ZoomablePhoto } from './ZoomablePhoto';

function DismissiblePhoto({ photo, onClose }) {
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <SwipeDownArea isEnabled={!isZoomed} onDismiss={onClose}>
      <ZoomablePhoto photo={photo} label="Photo" isZoomed={isZoomed} onZoomChange={setIsZoomed} />
    </SwipeDownArea>
  );
}

/** Shows `photo`, which is `{url, thumbnailUrl?}`, full screen. It is closed while that is null. */
export function PhotoViewer({ photo, title, subtitle, onClose }) {
  return (
    <FullScreenModal isVisible={Boolean(photo)} label="Photo" onClose={onClose}>
      <View style={styles.header}>
        <IconButton variant="onColor" icon="close" label="Close photo" onPress={onClose} />
        <HeaderTitle isInverse title={title} subtitle={subtitle} />
      </View>
      {photo && <DismissiblePhoto photo={photo} onClose={onClose} />}
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
});
