import { createSound } from 'react-native-nitro-sound';

// Mono AAC in MP4 at 64 kbit/s on both platforms. The default is stereo at 192 kbit/s.
const RECORDING_SETTINGS = { AudioQuality: 'medium', AudioEncodingBitRate: 64000 };
const PROGRESS_INTERVAL_SEC = 0.1;

let recordingPromise = null;
let currentPlayback = null;

async function startRecorder() {
  await stopPlayback();
  const recorder = createSound();
  await recorder.startRecorder(undefined, RECORDING_SETTINGS);
  return { recorder, startTime: Date.now() };
}

async function startRecording() {
  recordingPromise = startRecorder();
  await recordingPromise;
}

async function stopRecording() {
  // A `stopRecorder` call that precedes the native start resolves to a message, not to a URI.
  const { recorder, startTime } = await recordingPromise;
  const durationSec = (Date.now() - startTime) / 1000;
  const uri = await recorder.stopRecorder();
  return { type: 'voice', uri, mimeType: 'audio/mp4', fileName: 'voice.m4a', durationSec };
}

/** `onEnd` is called once: when the clip ends, fails, is stopped or is replaced. */
async function startPlayback(uri, { onProgress, onEnd }) {
  stopPlayback();
  const player = createSound();
  currentPlayback = { player, onEnd };
  const isCurrent = () => currentPlayback?.player === player;

  player.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
  player.addPlayBackListener(({ currentPosition }) => {
    if (isCurrent()) {
      onProgress({ positionSec: currentPosition / 1000 });
    }
  });
  player.addPlaybackEndListener(() => {
    if (isCurrent()) {
      stopPlayback();
    }
  });

  try {
    await player.startPlayer(uri);
  } catch (error) {
    // Android also rejects when `stopPlayer` interrupts the download.
    if (isCurrent()) {
      await stopPlayback();
      throw error;
    }
  }
  // iOS ignores `stopPlayer` during the download and then starts to play.
  if (!isCurrent()) {
    await player.stopPlayer();
  }
}

async function stopPlayback() {
  if (!currentPlayback) {
    return;
  }
  const { player, onEnd } = currentPlayback;
  currentPlayback = null;
  // The native listeners hold strong references, which would keep `player` allocated.
  player.removePlayBackListener();
  player.removePlaybackEndListener();
  onEnd();
  await player.stopPlayer();
}

export const audio = { startRecording, stopRecording, startPlayback, stopPlayback };
