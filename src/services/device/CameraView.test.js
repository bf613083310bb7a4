import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  Camera,
  useMicrophonePermission,
  usePhotoOutput,
  useVideoOutput,
} from 'react-native-vision-camera';

import { emitAppState } from '../../../dev/jest/platform';
import { flushPromises } from '../../../dev/jest/promises';
import { CameraView } from './CameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  useMicrophonePermission: jest.fn(),
  usePhotoOutput: jest.fn(),
  useVideoOutput: jest.fn(),
}));

const VIDEO_FILE = {
  type: 'video',
  uri: 'file:///cache/1.mp4',
  mimeType: 'video/mp4',
  fileName: 'video.mp4',
};

/** Follows Android's recorder, which rejects a stop while it is not recording. */
function createFakeRecorder() {
  const recorder = {
    isRecording: false,
    async startRecording(onFinished, onError) {
      recorder.isRecording = true;
      recorder.emitError = onError;
      recorder.emitFinish = () => {
        recorder.isRecording = false;
        onFinished('/cache/1.mp4');
      };
    },
    async stopRecording() {
      if (!recorder.isRecording) {
        throw new Error('Not currently recording!');
      }
      recorder.emitFinish();
    },
  };
  return recorder;
}

function renderCamera({ mode = 'video', hasMicrophonePermission = true } = {}) {
  const recorder = createFakeRecorder();
  const createRecorder = jest.fn(async () => recorder);
  useMicrophonePermission.mockReturnValue({ hasPermission: hasMicrophonePermission });
  usePhotoOutput.mockReturnValue({
    capturePhotoToFile: async () => ({ filePath: '/cache/1.jpg' }),
  });
  useVideoOutput.mockReturnValue({ createRecorder });
  const ref = createRef();
  render(<CameraView ref={ref} facing="back" mode={mode} />);
  return { camera: ref.current, recorder, createRecorder };
}

async function startRecording() {
  const rendered = renderCamera();
  const videoPromise = rendered.camera.recordVideo({ maxDurationSec: 60 });
  await flushPromises();
  return { ...rendered, videoPromise };
}

it('converts the path of a photo to a file URI', async () => {
  const { camera } = renderCamera({ mode: 'photo' });

  expect(await camera.takePhoto()).toMatchObject({ type: 'photo', uri: 'file:///cache/1.jpg' });
});

it('yields the video after a stop', async () => {
  const { camera, videoPromise } = await startRecording();

  await camera.stopRecording();

  expect(await videoPromise).toEqual(VIDEO_FILE);
});

it('passes the duration limit to the recorder', async () => {
  const { createRecorder } = await startRecording();

  expect(createRecorder).toHaveBeenCalledWith({ maxDuration: 60 });
});

it('defers a stop that precedes the start', async () => {
  const { camera } = renderCamera();
  const videoPromise = camera.recordVideo({ maxDurationSec: 60 });

  await camera.stopRecording();

  expect(await videoPromise).toEqual(VIDEO_FILE);
});

it('ignores a stop after the duration limit', async () => {
  const { camera, recorder } = await startRecording();

  recorder.emitFinish();

  await expect(camera.stopRecording()).resolves.toBeUndefined();
});

it('rejects if the recording fails', async () => {
  const { recorder, videoPromise } = await startRecording();

  recorder.emitError(new Error('Insufficient storage'));

  await expect(videoPromise).rejects.toThrow('Insufficient storage');
});

it('disables audio if the microphone is denied', () => {
  renderCamera({ hasMicrophonePermission: false });

  expect(useVideoOutput.mock.lastCall[0].enableAudio).toBe(false);
});

it('is inactive only while the app is in the background', () => {
  renderCamera();

  act(() => emitAppState('background'));
  act(() => emitAppState('active'));

  expect(Camera.mock.calls.map(([props]) => props.isActive)).toEqual([true, false, true]);
});
