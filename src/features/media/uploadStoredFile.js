import { apiClient } from '../../api/client';
import { isNetworkError } from '../../api/errors';
import { uploadMedia } from './mediaApi';

const ATTEMPT_COUNT = 2;

/**
 * Uploads a file that the system may have deleted since it was queued. React Native reports that
 * as a network error, so a file counts as missing if no byte is sent while the server answers.
 */
export async function uploadStoredFile(services, file, { signal, onProgress }) {
  let hasProgress = false;

  function handleProgress(progress) {
    hasProgress = true;
    onProgress(progress);
  }

  for (let attemptIndex = 0; attemptIndex < ATTEMPT_COUNT; attemptIndex += 1) {
    try {
      return await uploadMedia(services, file, { signal, onProgress: handleProgress });
    } catch (error) {
      if (hasProgress || signal.aborted || !isNetworkError(error)) {
        throw error;
      }
    }
    // Rejects with a retryable error if the server is unreachable.
    await apiClient.get('/health');
  }
  throw Object.assign(new Error(`file ${file.uri} cannot be read`), { code: 'file_missing' });
}
