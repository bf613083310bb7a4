import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { showFailureToast, showToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';

export const MAX_VOICE_DURATION_SEC = 120;
const MIN_VOICE_DURATION_SEC = 1;
const TIMER_INTERVAL_MS = 200;

const showRecorderFailure = () =>
  showFailureToast("We couldn't record that", 'Check that no other app is using the microphone.');

/** `mode` is null, `hold` while a finger holds the button, or `handsFree`. */
export function useVoiceRecorder({ onRecorded }) {
  const { audio, haptics, permissions } = useServices();
  const [mode, setMode] = useState(null);
  const [elapsedSec, setElapsedSec] = useState(0);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  // Null while idle. Its `startTime` is null until the permission is granted.
  const recordingRef = useRef(null);

  function resetState() {
    recordingRef.current = null;
    setMode(null);
    setElapsedSec(0);
  }

  async function startRecording(initialMode) {
    const recording = { startTime: null };
    recordingRef.current = recording;
    setMode(initialMode);
    if (!(await permissions.requestPermission('microphone'))) {
      resetState();
      setIsPermissionDenied(true);
    } else if (recordingRef.current === recording) {
      haptics.playLongPress();
      recording.startTime = Date.now();
      await audio.startRecording().catch(() => {
        resetState();
        showRecorderFailure();
      });
    }
  }

  /** Resolves to the file, or to undefined if the recorder had not started or has failed. */
  async function stopRecording() {
    const hasStarted = Boolean(recordingRef.current?.startTime);
    resetState();
    return hasStarted ? audio.stopRecording().catch(showRecorderFailure) : undefined;
  }

  async function sendRecording() {
    const file = await stopRecording();
    if (file?.durationSec >= MIN_VOICE_DURATION_SEC) {
      onRecorded(file);
    } else if (file) {
      showToast({
        icon: 'microphone',
        title: 'That was too short',
        message: 'Hold to record, and let go to send.',
      });
    }
  }

  const handleTimer = useEffectEvent(() => {
    const startTime = recordingRef.current?.startTime;
    const seconds = startTime ? Math.floor((Date.now() - startTime) / 1000) : 0;
    setElapsedSec(seconds);
    if (seconds >= MAX_VOICE_DURATION_SEC) {
      haptics.playLongPress();
      sendRecording();
    }
  });
  useEffect(() => {
    if (mode) {
      const timer = setInterval(() => handleTimer(), TIMER_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [mode]);

  const handleUnmount = useEffectEvent(stopRecording);
  useEffect(
    () => () => {
      handleUnmount();
    },
    [],
  );

  return {
    mode,
    elapsedSec,
    isPermissionDenied,
    startRecording,
    sendRecording,
    cancelRecording: stopRecording,
    /** For a hold that the system interrupts, with a call or with the permission prompt. */
    continueHandsFree: () =>
      recordingRef.current?.startTime ? setMode('handsFree') : resetState(),
    dismissPermissionDenial: () => setIsPermissionDenied(false),
  };
}
