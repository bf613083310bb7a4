/**
 * A local file from the camera, the photo picker or the recorder. It is JSON-serialisable.
 * @typedef {object} MediaFile
 * @property {'photo' | 'video' | 'voice'} type
 * @property {string} uri
 * @property {string} mimeType
 * @property {string} fileName
 * @property {number} [sizeBytes]
 * @property {number} [durationSec]
 * @property {number} [width]
 * @property {number} [height]
 */

export const uploads = {
  /**
   * Resolves to the value that React Native's `FormData` accepts as a file.
   * @param {MediaFile} mediaFile
   */
  createFormPart: async ({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName,
    // Android fails a request whose file part has no type.
    type: mimeType || 'application/octet-stream',
  }),
};
