import { getCodeMessage } from '../../api/errorMessages';
import { getErrorCode } from '../../api/errors';
import { showFailureToast } from '../../components/Toast';
import { entryUpdated } from '../../services/queueSlice';
import { uploadMedia } from '../media/mediaApi';
import { endMembership } from '../session/sessionEvents';
import { sendMessage } from './chatApi';
import { insertMessage } from './chatCache';
import { uploadEnded, uploadProgressed } from './uploadProgressSlice';

/** Resolves to the media id. The entry keeps it, so that a retry does not upload again. */
async function uploadAttachment({ id, payload }, { dispatch, services, signal }) {
  const onProgress = progress => dispatch(uploadProgressed({ id, progress }));
  onProgress(0);
  const media = await uploadMedia(services, payload.file, { signal, onProgress }).finally(() =>
    dispatch(uploadEnded(id)),
  );
  dispatch(entryUpdated({ id, payload: { ...payload, mediaId: media.id } }));
  return media.id;
}

/**
 * The payload of an entry is `{body}` for text, and `{file}` for a photo or a voice clip.
 * @type {import('../../services/queueWorker').QueueHandler}
 */
export const messageQueueHandler = {
  async send(entry, context) {
    const { id, targetId, payload } = entry;
    if (!payload.file) {
      return sendMessage(targetId, { id, type: 'text', body: payload.body });
    }
    const mediaId = payload.mediaId ?? (await uploadAttachment(entry, context));
    return sendMessage(targetId, { id, type: payload.file.type, mediaId });
  },

  onSuccess: (message, { queryClient }) => insertMessage(queryClient, message),

  onFinalFailure(error, entry, { dispatch }) {
    const errorCode = getErrorCode(error) ?? 'unknown_error';
    showFailureToast("Your message wasn't sent", getCodeMessage(errorCode));
    if (errorCode === 'conversation_not_found') {
      dispatch(endMembership(entry.targetId));
    } else {
      dispatch(entryUpdated({ id: entry.id, errorCode }));
    }
  },
};
