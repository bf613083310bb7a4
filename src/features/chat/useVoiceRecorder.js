import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { showFailureToast, showToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';

export const MAX_VOICE_DURATION_SEC = 120;
const MIN_VOICE_DURATION_SEC = 1;
const TIMER_INTERVAL_MS = 200;

const showRecorderFailure = () =>
  showFailureToast("We couldn't record that", 'Check that no other app is using the microphone.');

/**
 * `mode` is null, `hold` while a finger holds the button, `handsFree`, or `stopped` while a clip
 * that the user did not end waits to be sent or discarded.
 */
export function useVoiceRecorder({ onRecorded }) {
  const { audio, haptics, permissions } = useServices();
  const [mode, setMode] = useState(null);
  const [elapsedSec, setElapsedSec] = useState(0);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  // Null while idle. It gets `startTime` once the permission is granted, and `filePromise` on stop.
  const recordingRef = useRef(null);

  function resetState() {
    recordingRef.current = null;
    setMode(null);
    setElapsedSec(0);
  }

  async function startRecording(initialMode) {
    const recording = {};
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

  /** Releases the microphone and keeps the clip. Resolves to its file, if there is one. */
  async function stopRecording() {
    const recording = recordingRef.current;
    if (!recording?.startTime) {
      resetState();
      return undefined;
    }
    setMode('stopped');
    recording.filePromise ??= audio.stopRecording().catch(showRecorderFailure);
    return recording.filePromise;
  }

  function cancelRecording() {
    stopRecording();
    resetState();
  }

  async function sendRecording() {
    const filePromise = stopRecording();
    resetState();
    const file = await filePromise;
    if (file?.durationSec >= MIN_VOICE_DURATION_SEC) {
      onRecorded(file);
    } else if (file) {
      const message = 'Hold to record, and let go to send.';
      showToast({ icon: 'microphone', title: 'That was too short', message });
    }
  }

  const updateRecording = useEffectEvent(appState => {
    const startTime = recordingRef.current?.startTime;
    if (startTime) {
      const seconds = Math.floor((Date.now() - startTime) / 1000);
      setElapsedSec(seconds);
      // Timers do not run in the background, where the clip would exceed the limit.
      if (seconds >= MAX_VOICE_DURATION_SEC || appState === 'background') {
        haptics.playLongPress();
        stopRecording();
      }
    }
  });
  useEffect(() => {
    if (mode === 'hold' || mode === 'handsFree') {
      const timer = setInterval(() => updateRecording(), TIMER_INTERVAL_MS);
      const subscription = AppState.addEventListener('change', state => updateRecording(state));
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    }
  }, [mode]);

  const handleUnmount = useEffectEvent(cancelRecording);
  useEffect(() => () => handleUnmount(), []);

  return {
    mode,
    elapsedSec,
    isPermissionDenied,
    startRecording,
    stopRecording,
    cancelRecording,
    sendRecording,
    dismissPermissionDenial: () => setIsPermissionDenied(false),
  };
}
