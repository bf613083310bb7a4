/** The upload of a queue entry whose payload is `{file, mediaId?}`. */
import { useSelector } from 'react-redux';

import { getErrorCode } from '../../api/errors';
import { useIsOffline } from '../../services/connectivity';
import { entryUpdated } from '../../services/queueSlice';
import { selectUploadProgress, uploadEnded, uploadProgressed } from './uploadProgressSlice';
import { uploadStoredFile } from './uploadStoredFile';

/** Resolves to the media id. The entry keeps it, so that a retry does not upload again. */
export async function uploadQueuedFile({ id, payload }, { dispatch, services, signal }) {
  if (payload.mediaId) {
    return payload.mediaId;
  }
  const onProgress = progress => dispatch(uploadProgressed({ id, progress }));
  onProgress(0);
  try {
    const { id: mediaId } = await uploadStoredFile(services, payload.file, { signal, onProgress });
    dispatch(entryUpdated({ id, payload: { ...payload, mediaId } }));
    return mediaId;
  } finally {
    dispatch(uploadEnded(id));
  }
}

/** Also clears the media id: the server may have discarded that upload before the next attempt. */
export function markEntryFailed(error, { id, payload }, { dispatch }) {
  const errorCode = getErrorCode(error) ?? 'unknown_error';
  dispatch(entryUpdated({ id, errorCode, payload: { ...payload, mediaId: null } }));
}

/** Returns the props of `UploadOverlay` for `entry`. */
export function useUploadState(entry) {
  const progress = useSelector(state => selectUploadProgress(state, entry.id)) ?? 0;
  const isOffline = useIsOffline();
  return { progress, isWaiting: isOffline && progress === 0, hasFailed: Boolean(entry.errorCode) };
}
