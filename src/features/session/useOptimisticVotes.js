import { useDispatch, useSelector } from 'react-redux';

import { partitionReplaced, selectPartition } from '../../services/queueSlice';
import { useServices } from '../../services/ServicesContext';
import { applyVotes, getVotedIds } from './votes';

/**
 * Queues the viewer's votes on `choices` and shows them before the server has confirmed them.
 * `entryType` is `slotVotes` for slots and `restaurantVote` for restaurant options.
 */
export function useOptimisticVotes({ session, choices, entryType }) {
  const { haptics } = useServices();
  const dispatch = useDispatch();
  const target = { type: entryType, targetId: session.id };
  const entry = useSelector(state => selectPartition(state, target)[0]);
  const viewerId = session.viewerParticipantId;
  const displayedChoices = entry ? applyVotes(choices, viewerId, entry.payload.chosenIds) : choices;

  return {
    choices: displayedChoices,
    votedIds: getVotedIds(displayedChoices, viewerId),
    setVotes(chosenIds) {
      haptics.playTick();
      dispatch(partitionReplaced({ ...target, payload: { chosenIds } }));
    },
  };
}
