/** A choice is a slot or a restaurant option: it has `id`, `voteCount` and `voterIds`. */

export function getVotedIds(choices, participantId) {
  return choices.filter(choice => choice.voterIds.includes(participantId)).map(choice => choice.id);
}

/** Returns `choices` as they are once the participant has voted for exactly `chosenIds`. */
export function applyVotes(choices, participantId, chosenIds) {
  return choices.map(choice => {
    const voterIds = new Set(choice.voterIds);
    if (chosenIds.includes(choice.id)) {
      voterIds.add(participantId);
    } else {
      voterIds.delete(participantId);
    }
    return { ...choice, voterIds: [...voterIds], voteCount: voterIds.size };
  });
}

/** Returns the choices with the most votes: none without votes, several for a tie. */
export function getLeaders(choices) {
  const maxVoteCount = Math.max(1, ...choices.map(choice => choice.voteCount));
  return choices.filter(choice => choice.voteCount === maxVoteCount);
}

export function getVoters(session, choice) {
  return choice.voterIds
    .map(voterId => session.participants.find(participant => participant.id === voterId))
    .filter(Boolean);
}
