import { launchImageLibrary } from 'react-native-image-picker';

import { mediaPicker } from './mediaPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const ASSET = { uri: 'file:///cache/1', fileName: '1', fileSize: 2000, width: 30, height: 40 };

it('converts a photo asset of iOS', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ ...ASSET, type: 'image/jpg' }] });

  expect(await mediaPicker.pickMedia()).toEqual({
    type: 'photo',
    uri: 'file:///cache/1',
    mimeType: 'image/jpeg',
    fileName: '1',
    sizeBytes: 2000,
    width: 30,
    height: 40,
  });
});

it('recognises a video whose duration Android truncates to zero', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ ...ASSET, type: 'video/mp4', duration: 0 }] });

  expect(await mediaPicker.pickMedia({ allowVideo: true })).toMatchObject({ type: 'video' });
});

it.each([
  [true, 'mixed'],
  [false, 'photo'],
])('with allowVideo %s requests the media type %s', async (allowVideo, expectedMediaType) => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await mediaPicker.pickMedia({ allowVideo });

  expect(launchImageLibrary.mock.lastCall[0].mediaType).toBe(expectedMediaType);
});

it('resolves to null if cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await mediaPicker.pickMedia()).toBeNull();
});

it('rejects if the response has an error code', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

  await expect(mediaPicker.pickMedia()).rejects.toThrow('errorCode others');
});

it('rejects a photo that iOS could not download', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ ...ASSET, fileSize: undefined }] });

  await expect(mediaPicker.pickMedia()).rejects.toThrow('wrote no file');
});
