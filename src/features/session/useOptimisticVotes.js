import { useDispatch, useSelector } from 'react-redux';

import { partitionReplaced, selectPartition } from '../../services/queueSlice';
import { useServices } from '../../services/ServicesContext';
import { getViewer } from './sessionRules';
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

/** "I can't make any of these" shares the slot votes' partition, so the latest answer wins. */
export function useOptimisticDecline(session) {
  const dispatch = useDispatch();
  const target = { type: 'slotVotes', targetId: session.id };
  const entry = useSelector(state => selectPartition(state, target)[0]);
  const isDeclined = entry
    ? Boolean(entry.payload.isDeclined)
    : getViewer(session).attendance === 'declined';

  return {
    isDeclined,
    toggleDecline: () =>
      dispatch(
        partitionReplaced({ ...target, payload: { chosenIds: [], isDeclined: !isDeclined } }),
      ),
  };
}
