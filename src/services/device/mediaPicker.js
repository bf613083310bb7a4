import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

// Keeps the photos of high-resolution cameras below the upload limit of 10 MB.
const MAX_PHOTO_EDGE_PX = 2560;
const JPEG_QUALITY = 0.9;

function convertAssetToMediaFile({ uri, type, fileName, fileSize, duration, width, height }) {
  return {
    type: duration === undefined ? 'photo' : 'video',
    uri,
    // iOS reports the unregistered type `image/jpg`.
    mimeType: type === 'image/jpg' ? 'image/jpeg' : type,
    fileName,
    sizeBytes: fileSize,
    durationSec: duration,
    width,
    height,
  };
}

export const mediaPicker = {
  /** Opens the system photo picker, which needs no permission. Resolves to null if cancelled. */
  async pickMedia({ allowVideo = false } = {}) {
    const { assets, didCancel, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: allowVideo ? 'mixed' : 'photo',
      maxWidth: MAX_PHOTO_EDGE_PX,
      maxHeight: MAX_PHOTO_EDGE_PX,
      quality: JPEG_QUALITY,
    });
    // The library never rejects.
    if (errorCode) {
      throw new Error(errorMessage ?? `launchImageLibrary failed with errorCode ${errorCode}`);
    }
    // iOS returns an asset without a size for a photo that it could not download from iCloud.
    if (!didCancel && Platform.OS === 'ios' && !assets[0].fileSize) {
      throw new Error(`launchImageLibrary wrote no file at ${assets[0].uri}`);
    }
    return didCancel ? null : convertAssetToMediaFile(assets[0]);
  },
};
