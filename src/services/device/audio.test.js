import { createSound } from 'react-native-nitro-sound';

import { createDeferred, flushPromises } from '../../../dev/jest/promises';
import { audio } from './audio';

jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));

const CLIP_URL = 'https://example.com/clip.m4a';

function mockNextSound() {
  const sound = {
    startRecorder: jest.fn(async () => {}),
    stopRecorder: jest.fn(async () => 'file:///files/sound_1.mp4'),
    startPlayer: jest.fn(async () => {}),
    stopPlayer: jest.fn(async () => {}),
    setSubscriptionDuration: jest.fn(),
    addPlayBackListener: listener => (sound.emitProgress = listener),
    addPlaybackEndListener: listener => (sound.emitEnd = listener),
    removePlayBackListener: jest.fn(),
    removePlaybackEndListener: jest.fn(),
  };
  createSound.mockReturnValueOnce(sound);
  return sound;
}

const createCallbacks = () => ({ onProgress: jest.fn(), onEnd: jest.fn() });

async function playClip() {
  const sound = mockNextSound();
  const callbacks = createCallbacks();
  await audio.startPlayback(CLIP_URL, callbacks);
  return { sound, ...callbacks };
}

describe('recording', () => {
  it('yields a voice file with the elapsed duration', async () => {
    mockNextSound();
    await audio.startRecording();

    jest.advanceTimersByTime(2500);

    expect(await audio.stopRecording()).toEqual({
      type: 'voice',
      uri: 'file:///files/sound_1.mp4',
      mimeType: 'audio/mp4',
      fileName: 'voice.m4a',
      durationSec: 2.5,
    });
  });

  it('does not stop the recorder before it has started', async () => {
    const sound = mockNextSound();
    sound.startRecorder.mockReturnValue(createDeferred().promise);

    audio.startRecording();
    audio.stopRecording();
    await flushPromises();

    expect(sound.stopRecorder).not.toHaveBeenCalled();
  });

  it('rejects if the microphone is unavailable', async () => {
    mockNextSound().startRecorder.mockRejectedValue(new Error('Recording permission denied'));

    await expect(audio.startRecording()).rejects.toThrow('Recording permission denied');
  });

  it('ends the current playback', async () => {
    const { onEnd } = await playClip();
    mockNextSound();

    await audio.startRecording();

    expect(onEnd).toHaveBeenCalledTimes(1);
  });
});

describe('playback', () => {
  it('reports its position in seconds', async () => {
    const { sound, onProgress } = await playClip();

    sound.emitProgress({ currentPosition: 1500, duration: 4000 });

    expect(onProgress).toHaveBeenCalledWith({ positionSec: 1.5 });
  });

  it('reports the end of the clip', async () => {
    const { sound, onEnd } = await playClip();

    sound.emitEnd();

    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  it('ends when another clip starts', async () => {
    const { onEnd } = await playClip();

    await playClip();

    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  it('ignores a late end event of the previous clip', async () => {
    const previous = await playClip();
    const current = await playClip();

    previous.sound.emitEnd();

    expect(current.onEnd).not.toHaveBeenCalled();
  });

  it('rejects if the clip cannot be loaded', async () => {
    mockNextSound().startPlayer.mockRejectedValue(new Error('MediaPlayer error'));

    await expect(audio.startPlayback(CLIP_URL, createCallbacks())).rejects.toThrow('MediaPlayer');
  });
});

describe('a stop during the download', () => {
  async function stopDuringDownload() {
    const sound = mockNextSound();
    const download = createDeferred();
    sound.startPlayer.mockReturnValue(download.promise);
    const playbackPromise = audio.startPlayback(CLIP_URL, createCallbacks());
    await audio.stopPlayback();
    return { sound, download, playbackPromise };
  }

  it('is repeated when iOS starts to play', async () => {
    const { sound, download, playbackPromise } = await stopDuringDownload();

    download.resolve();
    await playbackPromise;

    expect(sound.stopPlayer).toHaveBeenCalledTimes(2);
  });

  it('is not a failure when Android rejects', async () => {
    const { download, playbackPromise } = await stopDuringDownload();

    download.reject(new Error('Player start was superseded'));

    await expect(playbackPromise).resolves.toBeUndefined();
  });
});
