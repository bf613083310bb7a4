import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconButton } from '../../../components/IconButton';
import { RemoteImage } from '../../../components/RemoteImage';
import { radii, spacing } from '../../../theme/theme';
import { createStylesHook } from '../../../theme/ThemeContext';
import { useCameraCapture } from '../useCameraCapture';
import { CameraControls } from './CameraControls';
import { FullScreenModal } from './FullScreenModal';
import { VideoPlayer } from './VideoPlayer';
import { Viewfinder } from './Viewfinder';

function Camera({ allowVideo, onCapture, onClose }) {
  const styles = useStyles();
  const capture = useCameraCapture();
  const { file } = capture;

  return (
    <>
      <View style={styles.frame}>
        {!file && <Viewfinder capture={capture} />}
        {file?.type === 'photo' && <RemoteImage url={file.uri} resizeMode="contain" />}
        {file?.type === 'video' && <VideoPlayer uri={file.uri} />}
        <View style={styles.close}>
          <IconButton variant="onColor" icon="close" label="Close camera" onPress={onClose} />
        </View>
      </View>
      {file ? (
        <View style={styles.review}>
          <ButtonRow>
            <Button variant="secondary" label="Retake" onPress={capture.discardFile} />
            <Button label={`Use ${file.type}`} onPress={() => onCapture(file)} />
          </ButtonRow>
        </View>
      ) : (
        <CameraControls capture={capture} allowVideo={allowVideo} />
      )}
    </>
  );
}

/** A modal instead of a route, because profile setup uses it before the stack's routes exist. */
export function CameraModal({ isVisible, allowVideo, onCapture, onClose }) {
  return (
    <FullScreenModal isVisible={isVisible} label="Camera" onClose={onClose}>
      {isVisible && <Camera allowVideo={allowVideo} onCapture={onCapture} onClose={onClose} />}
    </FullScreenModal>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: { flex: 1, borderRadius: radii.hero, overflow: 'hidden', backgroundColor: colors.inverse },
  close: { position: 'absolute', top: spacing.md, left: spacing.md },
  review: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
}));
