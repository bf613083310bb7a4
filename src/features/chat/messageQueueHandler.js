import { getErrorMessage } from '../../api/errorMessages';
import { getErrorCode } from '../../api/errors';
import { showFailureToast } from '../../components/Toast';
import { markEntryFailed, uploadQueuedFile } from '../media/queuedUploads';
import { endMembership } from '../session/sessionEvents';
import { sendMessage } from './chatApi';
import { insertMessage } from './chatCache';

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
    const mediaId = await uploadQueuedFile(entry, context);
    return sendMessage(targetId, { id, type: payload.file.type, mediaId });
  },

  onSuccess: (message, { queryClient }) => insertMessage(queryClient, message),

  onFinalFailure(error, entry, context) {
    showFailureToast("Your message wasn't sent", getErrorMessage(error));
    if (getErrorCode(error) === 'conversation_not_found') {
      context.dispatch(endMembership(entry.targetId));
    } else {
      markEntryFailed(error, entry, context);
    }
  },
};
