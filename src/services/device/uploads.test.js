import { uploads } from './uploads';

it.each([
  ['image/jpeg', 'image/jpeg'],
  [null, 'application/octet-stream'],
])('sends the MIME type %s as %s', async (mimeType, expectedType) => {
  const part = await uploads.createFormPart({ uri: 'file:///1.jpg', fileName: '1.jpg', mimeType });

  expect(part).toEqual({ uri: 'file:///1.jpg', name: '1.jpg', type: expectedType });
});
