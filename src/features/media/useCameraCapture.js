import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { MAX_VIDEO_DURATION_SEC } from './mediaRules';

const TIMER_INTERVAL_MS = 250;

/** Drives a `CameraView`. `failure` is null, 'camera' or 'microphone'. */
export function useCameraCapture() {
  const { haptics, permissions } = useServices();
  const cameraRef = useRef(null);
  const [mode, setMode] = useState('photo');
  const [facing, setFacing] = useState('back');
  const [isCapturing, setIsCapturing] = useState(false);
  const [elapsedSec, setElapsedSec] = useState(0);
  const [file, setFile] = useState(null);
  const [failure, setFailure] = useState(null);
  const isRecording = isCapturing && mode === 'video';

  useEffect(() => {
    if (isRecording) {
      const startTime = Date.now();
      const updateTimer = () => setElapsedSec((Date.now() - startTime) / 1000);
      const timer = setInterval(updateTimer, TIMER_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isRecording]);

  async function selectMode(nextMode) {
    const isAllowed = nextMode === 'photo' || (await permissions.requestPermission('microphone'));
    setFailure(isAllowed ? null : 'microphone');
    setMode(isAllowed ? nextMode : 'photo');
  }

  async function captureFile() {
    haptics.playTick();
    setFailure(null);
    setIsCapturing(true);
    try {
      const camera = cameraRef.current;
      const options = { maxDurationSec: MAX_VIDEO_DURATION_SEC };
      setFile(await (mode === 'photo' ? camera.takePhoto() : camera.recordVideo(options)));
    } catch {
      setFailure('camera');
    }
    setIsCapturing(false);
    setElapsedSec(0);
  }

  return {
    cameraRef,
    mode,
    facing,
    isCapturing,
    isRecording,
    elapsedSec,
    file,
    failure,
    selectMode,
    captureFile,
    setFailure,
    stopRecording: () => cameraRef.current.stopRecording(),
    switchFacing: () => setFacing(facing === 'back' ? 'front' : 'back'),
    discardFile: () => setFile(null),
  };
}
