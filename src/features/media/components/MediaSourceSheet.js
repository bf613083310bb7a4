import { useState } from 'react';

import { getCodeMessage } from '../../../api/errorMessages';
import { ActionSheet } from '../../../components/ActionSheet';
import { PermissionSheet } from '../../../components/PermissionSheet';
import { showFailureToast } from '../../../components/Toast';
import { useServices } from '../../../services/ServicesContext';
import { getLimitErrorCode } from '../mediaRules';
import { CameraModal } from './CameraModal';

/**
 * Offers the camera, the library and any `extraActions`. `onSelect` receives a file within the
 * limits. Keep it mounted while `isVisible` is false: the camera opens after the sheet closes.
 */
export function MediaSourceSheet({
  isVisible,
  title,
  allowVideo = false,
  extraActions = [],
  onSelect,
  onClose,
}) {
  const { mediaPicker, permissions } = useServices();
  const [cameraState, setCameraState] = useState('closed');
  const closeCamera = () => setCameraState('closed');

  function submitFile(file) {
    closeCamera();
    const errorCode = getLimitErrorCode(file);
    if (errorCode) {
      showFailureToast(getCodeMessage(errorCode));
    } else {
      onSelect(file);
    }
  }

  async function openCamera() {
    setCameraState((await permissions.requestPermission('camera')) ? 'open' : 'denied');
  }

  async function openLibrary() {
    const file = await mediaPicker.pickMedia({ allowVideo }).catch(() => {
      showFailureToast("We couldn't open that from your library", 'Try again or choose another.');
    });
    if (file) {
      submitFile(file);
    }
  }

  const cameraLabel = allowVideo ? 'Take a photo or video' : 'Take a photo';
  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={title}
        actions={[
          { label: cameraLabel, icon: 'camera-outline', onPress: openCamera },
          { label: 'Choose from library', icon: 'image-multiple-outline', onPress: openLibrary },
          ...extraActions,
        ]}
        onClose={onClose}
      />
      <PermissionSheet
        isVisible={cameraState === 'denied'}
        title="Camera access is off"
        message="Allow the camera in Settings, or choose from your library instead."
        onClose={closeCamera}
      />
      <CameraModal
        isVisible={cameraState === 'open'}
        allowVideo={allowVideo}
        onCapture={submitFile}
        onClose={closeCamera}
      />
    </>
  );
}
