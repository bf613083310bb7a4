import Share from 'react-native-share';

const openShareSheet = options => Share.open({ ...options, failOnCancel: false });

/** `btoa` accepts Latin-1 only, so it receives the UTF-8 bytes of `text`. */
function encodeBase64(text) {
  const bytes = new TextEncoder().encode(text);
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

export const share = {
  shareText: message => openShareSheet({ message }),

  shareImage: uri => openShareSheet({ url: uri, type: 'image/png' }),

  shareFile: ({ fileName, mimeType, text }) =>
    openShareSheet({
      // With `url` and `filename`, Android appends an extension and iOS does not.
      urls: [`data:${mimeType};base64,${encodeBase64(text)}`],
      filenames: [fileName],
      type: mimeType,
      useInternalStorage: true,
    }),
};
