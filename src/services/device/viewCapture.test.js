import { captureRef } from 'react-native-view-shot';

import { viewCapture } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it.each([
  ['iOS', '/cache/ticket.png'],
  ['Android', 'file:///cache/ticket.png'],
])('converts the result of %s to a file URI', async (_, result) => {
  captureRef.mockResolvedValue(result);

  expect(await viewCapture.captureView({})).toBe('file:///cache/ticket.png');
});
