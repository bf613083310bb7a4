import { render } from '@testing-library/react-native';
import Video from 'react-native-video';

import { VideoView } from './VideoView';

jest.mock('react-native-video', () => jest.fn(() => null));

function renderVideo() {
  const callbacks = { onProgress: jest.fn(), onError: jest.fn() };
  render(<VideoView uri="https://example.com/1.mp4" isPaused={false} {...callbacks} />);
  return { videoProps: Video.mock.lastCall[0], ...callbacks };
}

it('reports the whole duration, not the buffered part', () => {
  const { videoProps, onProgress } = renderVideo();

  videoProps.onProgress({ currentTime: 2, playableDuration: 5, seekableDuration: 30 });

  expect(onProgress).toHaveBeenCalledWith({ positionSec: 2, durationSec: 30 });
});

it.each([
  ['Android', { errorString: 'Forbidden' }],
  ['iOS', { localizedDescription: 'Forbidden' }],
])('converts an error event of %s to an Error', (_, error) => {
  const { videoProps, onError } = renderVideo();

  videoProps.onError({ error });

  expect(onError).toHaveBeenCalledWith(new Error('Forbidden'));
});
