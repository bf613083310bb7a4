import { getPlayers, getWaitlist, hasAnswered } from '../session/sessionRules';

/** Groups the participants by their answer, as the `sections` of a SectionList. */
export function buildParticipantSections(session) {
  const { participants } = session;
  const isVoter = participant =>
    participant.attendance === 'unanswered' && hasAnswered(session, participant);
  return [
    { title: 'Playing', data: getPlayers(session) },
    { title: 'Waitlist', data: getWaitlist(session) },
    { title: 'Voted', data: participants.filter(isVoter) },
    {
      title: 'No answer yet',
      data: participants.filter(participant => !hasAnswered(session, participant)),
    },
    {
      title: "Can't make it",
      data: participants.filter(participant => participant.attendance === 'declined'),
    },
  ].filter(section => section.data.length > 0);
}
