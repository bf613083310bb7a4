import { useCallback } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { entryQueued, selectPartition } from '../../services/queueSlice';

/** Returns the conversation's unconfirmed queue entries, oldest first. */
export function useQueuedMessages(conversationId) {
  const target = { type: 'message', targetId: conversationId };
  return useSelector(state => selectPartition(state, target), shallowEqual);
}

/** Returns a function that queues `{body}` or `{file}`. With `id`, it retries that failed entry. */
export function useQueueMessage(conversationId) {
  const dispatch = useDispatch();
  return useCallback(
    ({ id, body, file }) =>
      dispatch(
        entryQueued({ id, type: 'message', targetId: conversationId, payload: { body, file } }),
      ),
    [conversationId, dispatch],
  );
}
