/** @import { QueueHandler } from '../../services/queueWorker' */
import { getErrorMessage } from '../../api/errorMessages';
import { showFailureToast } from '../../components/Toast';
import { entryRemoved } from '../../services/queueSlice';
import { markEntryFailed, uploadQueuedFile } from '../media/queuedUploads';
import { createComment, createMemory } from './memoryApi';
import { getCommentsKey, getMemoriesKey, prependCachedItem } from './memoryCache';

/**
 * The target of both entry types is the session, so leaving it drops the entries.
 * @type {Record<string, QueueHandler>}
 */
export const MEMORY_QUEUE_HANDLERS = {
  memory: {
    async send(entry, context) {
      const mediaId = await uploadQueuedFile(entry, context);
      return createMemory(entry.targetId, { id: entry.id, mediaId }, context.signal);
    },
    onSuccess(memory, { queryClient }) {
      prependCachedItem(queryClient, getMemoriesKey(memory.sessionId), memory);
    },
    onFinalFailure(error, entry, context) {
      markEntryFailed(error, entry, context);
      showFailureToast(`Your ${entry.payload.file.type} wasn't added`, getErrorMessage(error));
    },
  },

  comment: {
    async send({ id, targetId, payload: { memoryId, text } }) {
      const comment = await createComment(memoryId, { id, text });
      return { comment, queryKey: getCommentsKey(targetId, memoryId) };
    },
    onSuccess({ comment, queryKey }, { queryClient }) {
      prependCachedItem(queryClient, queryKey, comment);
    },
    onFinalFailure(error, entry, { dispatch }) {
      dispatch(entryRemoved(entry.id));
      showFailureToast("Your comment wasn't posted", getErrorMessage(error));
    },
  },
};
