import { NativeModules } from 'react-native';

// The library's JavaScript runs. Only its native module is a fake.
NativeModules.RNShare = {
  getConstants: () => ({}),
  open: jest.fn(async () => ({ success: true })),
};

const { share } = require('./share');

const { open } = NativeModules.RNShare;

it('does not reject if the sheet is dismissed', async () => {
  open.mockResolvedValueOnce({ success: false });

  expect(await share.shareText('Padel?')).toMatchObject({ dismissedAction: true });
});

it('shares an image by its file URI', async () => {
  await share.shareImage('file:///cache/ticket.png');

  expect(open.mock.lastCall[0].urls).toEqual(['file:///cache/ticket.png']);
});

it('shares text as a named UTF-8 file', async () => {
  await share.shareFile({ fileName: 'export.json', mimeType: 'application/json', text: 'Léa 🎾' });

  expect(open.mock.lastCall[0]).toMatchObject({
    urls: ['data:application/json;base64,TMOpYSDwn46+'],
    filenames: ['export.json'],
  });
});
