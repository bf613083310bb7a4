/** @import * as Schema from '../../api/schema' */
import { apiClient } from '../../api/client';

// A slow upload may take any time. One that reports no progress for this long has failed.
const STALL_TIMEOUT_MS = 90000;

/**
 * Makes one attempt to upload a `file` from the camera, the picker or the recorder.
 * `onProgress` receives a fraction from 0 to 1. A stall rejects as a network error.
 * @returns {Promise<Schema.MediaDetail>}
 */
export async function uploadMedia(services, file, { signal, onProgress } = {}) {
  const form = new FormData();
  form.append('type', file.type);
  form.append('file', await services.uploads.createFormPart(file));

  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) {
    abortRequest();
  }
  try {
    return await apiClient.post('/media', form, {
      headers: { 'Content-Type': 'multipart/form-data' },
      signal: controller.signal,
      timeout: 0,
      onUploadProgress({ progress = 0 }) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
        onProgress?.(Math.min(progress, 1));
      },
    });
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
