import { getVoters } from './votes';

export const isFutureSlot = slot => new Date(slot.start) > Date.now();

export const getFutureSlots = session => session.slots.filter(isFutureSlot);

export const getLockedSlot = session =>
  session.slots.find(slot => slot.id === session.lockedSlotId);

export const getRestaurant = session =>
  session.restaurantOptions.find(option => option.id === session.restaurantId);

export const getPlayers = session =>
  session.participants.filter(participant => participant.attendance === 'confirmed');

export const getViewer = session =>
  session.participants.find(participant => participant.id === session.viewerParticipantId);

export const isOrganiser = session => getViewer(session)?.role === 'organiser';

export const isOpen = session => !['done', 'cancelled'].includes(session.status);

export const hasTicket = session => session.lockedSlotId !== null && session.status !== 'cancelled';

export const countVoters = session => new Set(session.slots.flatMap(slot => slot.voterIds)).size;

export const isFull = session => getPlayers(session).length === session.maxPlayers;

/** True from the lock until the start, while attendance and the time can still change. */
export const isAwaitingStart = session =>
  hasTicket(session) && isFutureSlot(getLockedSlot(session));

export const getWaitlist = session =>
  session.participants
    .filter(participant => participant.attendance === 'waitlisted')
    .sort((first, second) => first.waitlistPosition - second.waitlistPosition);

export function hasAnswered(session, participant) {
  const hasVoted = getFutureSlots(session).some(slot => slot.voterIds.includes(participant.id));
  return participant.attendance !== 'unanswered' || (session.lockedSlotId === null && hasVoted);
}

/** Returns those whom the organiser can remind. */
export const getUnansweredParticipants = session =>
  session.participants.filter(
    participant => participant.role !== 'organiser' && !hasAnswered(session, participant),
  );

/** Returns the `players` and the `waitlist` that result if the organiser locks `slot`. */
export function previewAttendance(session, slot, addsOwnVote) {
  const organiserId = session.viewerParticipantId;
  const isOrganiserPlaying = addsOwnVote || slot.voterIds.includes(organiserId);
  const voterIds = isOrganiserPlaying
    ? [...new Set([organiserId, ...slot.voterIds])]
    : slot.voterIds;
  const voters = getVoters(session, { voterIds });
  const playerCount = session.maxPlayers ?? voters.length;
  return { players: voters.slice(0, playerCount), waitlist: voters.slice(playerCount) };
}

export const formatPlayerCount = (playerCount, maxPlayers) =>
  maxPlayers ? `${playerCount} of ${maxPlayers} playing` : `${playerCount} going`;

export const isAttending = participant =>
  ['confirmed', 'waitlisted'].includes(participant.attendance);
