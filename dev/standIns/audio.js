import { createMediaFile } from './mediaFiles';
import { createToneFile } from './wav';

let recordingStartTime = null;
let currentPlayback = null;

async function stopPlayback() {
  const playback = currentPlayback;
  currentPlayback = null;
  playback?.element.pause();
  playback?.onEnd();
}

export const audio = {
  async startRecording() {
    stopPlayback();
    recordingStartTime = Date.now();
  },

  async stopRecording() {
    const durationSec = (Date.now() - recordingStartTime) / 1000;
    return createMediaFile(createToneFile(durationSec), { type: 'voice', durationSec });
  },

  async startPlayback(uri, { onProgress, onEnd }) {
    stopPlayback();
    const element = new Audio(uri);
    currentPlayback = { element, onEnd };
    element.addEventListener('timeupdate', () => {
      if (!element.paused) {
        onProgress({ positionSec: element.currentTime });
      }
    });
    element.addEventListener('ended', stopPlayback);
    try {
      await element.play();
    } catch (error) {
      // `play` also rejects when `stopPlayback` interrupts it.
      if (currentPlayback?.element === element) {
        stopPlayback();
        throw error;
      }
    }
  },

  stopPlayback,
};
