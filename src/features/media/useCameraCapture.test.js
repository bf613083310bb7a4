import { act, renderHook } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/jest/fakeServices';
import { ServicesContext } from '../../services/ServicesContext';
import { useCameraCapture } from './useCameraCapture';

function renderCapture(camera) {
  const services = createFakeServices({});
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  const { result } = renderHook(useCameraCapture, { wrapper });
  result.current.cameraRef.current = camera;
  return { result, services };
}

it('limits a recording to 60 seconds', async () => {
  const recordVideo = jest.fn();
  const { result } = renderCapture({ recordVideo });
  await act(() => result.current.selectMode('video'));

  await act(() => result.current.captureFile());

  expect(recordVideo).toHaveBeenCalledWith({ maxDurationSec: 60 });
});

it('stays in photo mode without the microphone permission', async () => {
  const { result, services } = renderCapture({});
  services.permissions.requestPermission.mockResolvedValue(false);

  await act(() => result.current.selectMode('video'));

  expect(result.current).toMatchObject({ mode: 'photo', failure: 'microphone' });
});

it('reports a failed capture', async () => {
  const { result } = renderCapture({ takePhoto: () => Promise.reject(new Error('interrupted')) });

  await act(() => result.current.captureFile());

  expect(result.current).toMatchObject({ isCapturing: false, failure: 'camera' });
});
