/** Wraps a `File` as a MediaFile. Its `uri` is valid until the page reloads. */
export function createMediaFile(file, properties) {
  return {
    uri: URL.createObjectURL(file),
    mimeType: file.type,
    fileName: file.name,
    sizeBytes: file.size,
    ...properties,
  };
}

export const uploads = {
  async createFormPart({ uri, fileName, mimeType }) {
    const response = await fetch(uri);
    return new File([await response.blob()], fileName, { type: mimeType });
  },
};

export const mediaPicker = {
  pickMedia({ allowVideo = false } = {}) {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = allowVideo ? 'image/*,video/*' : 'image/*';
    return new Promise(resolve => {
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const [file] = input.files;
        const type = file?.type.startsWith('video/') ? 'video' : 'photo';
        resolve(file ? createMediaFile(file, { type }) : null);
      });
      input.click();
    });
  },
};
