import { showErrorToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';
import { useSessionMutation } from './sessionQueries';
import { applyVotes, getVotedIds } from './votes';

/**
 * Shows the viewer's votes on `choices` (slots or restaurant options) before the response.
 * `sendVotes` receives the chosen ids and resolves to the session.
 */
export function useOptimisticVotes({ session, choices, sendVotes }) {
  const { haptics } = useServices();
  // The scope sends quick taps in order, so the last one is the one that the server keeps.
  const mutation = useSessionMutation(sendVotes, {
    scope: { id: session.id },
    onError: showErrorToast,
  });
  const viewerId = session.viewerParticipantId;
  const displayedChoices = mutation.isPending
    ? applyVotes(choices, viewerId, mutation.variables)
    : choices;

  return {
    choices: displayedChoices,
    votedIds: getVotedIds(displayedChoices, viewerId),
    setVotes(chosenIds) {
      haptics.playTick();
      mutation.mutate(chosenIds);
    },
  };
}
