/** @import { QueueHandler } from '../../services/queueWorker' */
import { getErrorMessage } from '../../api/errorMessages';
import { showFailureToast } from '../../components/Toast';
import { entryRemoved } from '../../services/queueSlice';
import { setRestaurantVote } from '../restaurant/restaurantApi';
import { setSlotVotes } from './sessionApi';
import { getSessionKey, storeSession } from './sessionCache';

/** @type {(send: QueueHandler['send']) => QueueHandler} */
const createVoteHandler = send => ({
  send,
  onSuccess: (session, { queryClient }) => storeSession(queryClient, session),
  onFinalFailure(error, entry, { dispatch, queryClient }) {
    dispatch(entryRemoved(entry.id));
    showFailureToast("Your vote wasn't counted", getErrorMessage(error));
    queryClient.invalidateQueries({ queryKey: getSessionKey(entry.targetId), exact: true });
  },
});

// A request carries the voter's whole choice, so a duplicate changes nothing on the server.
export const VOTE_QUEUE_HANDLERS = {
  slotVotes: createVoteHandler(({ targetId, payload }) =>
    setSlotVotes(targetId, { slotIds: payload.chosenIds, isDeclined: payload.isDeclined }),
  ),
  restaurantVote: createVoteHandler(({ targetId, payload }) =>
    setRestaurantVote(targetId, { optionId: payload.chosenIds[0] ?? null }),
  ),
};
