import { useImperativeHandle, useRef, useSyncExternalStore } from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useMicrophonePermission,
  usePhotoOutput,
  useVideoOutput,
} from 'react-native-vision-camera';

// 45 MB in 60 s. A device's default rate can exceed the upload limit of 100 MB.
const VIDEO_BITS_PER_SEC = 6_000_000;

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Fills its parent. `ref` has `takePhoto`, `recordVideo` and `stopRecording`. */
export function CameraView({ ref, facing, mode, onError }) {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const microphone = useMicrophonePermission();
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });
  const videoOutput = useVideoOutput({
    // Recording fails if audio is enabled without the permission.
    enableAudio: microphone.hasPermission,
    fileType: 'mp4',
    targetBitRate: VIDEO_BITS_PER_SEC,
  });
  const recordingRef = useRef({});

  async function takePhoto() {
    const { filePath } = await photoOutput.capturePhotoToFile({}, {});
    const uri = `file://${filePath}`;
    return { type: 'photo', uri, mimeType: 'image/jpeg', fileName: 'photo.jpg' };
  }

  async function recordVideo({ maxDurationSec }) {
    const recording = { startedRecorder: null, isStopRequested: false };
    recordingRef.current = recording;
    const recorder = await videoOutput.createRecorder({ maxDuration: maxDurationSec });

    async function handleStart() {
      recording.startedRecorder = recorder;
      if (recording.isStopRequested) {
        await recorder.stopRecording();
      }
    }

    const filePath = await new Promise((resolve, reject) => {
      recorder.startRecording(resolve, reject).then(handleStart).catch(reject);
    });
    const uri = `file://${filePath}`;
    return { type: 'video', uri, mimeType: 'video/mp4', fileName: 'video.mp4' };
  }

  async function stopRecording() {
    const recording = recordingRef.current;
    recording.isStopRequested = true;
    // Android rejects a stop before the start and after the duration limit.
    if (recording.startedRecorder?.isRecording) {
      await recording.startedRecorder.stopRecording();
    }
  }

  useImperativeHandle(ref, () => ({ takePhoto, recordVideo, stopRecording }));

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={facing}
      isActive={appState !== 'background'}
      outputs={[mode === 'video' ? videoOutput : photoOutput]}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={onError}
    />
  );
}
