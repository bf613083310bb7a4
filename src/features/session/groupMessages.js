/** Prepared messages for the group's own chat app. */
import { isolateDirection } from '../../utils/text';
import {
  getLockedSlot,
  getPlayers,
  getRestaurant,
  getUnansweredParticipants,
  getWaitlist,
} from './sessionRules';

const formatTitle = session =>
  `${isolateDirection(session.sport)} at ${isolateDirection(session.spotName)}`;

const joinNames = participants =>
  participants.map(({ displayName }) => isolateDirection(displayName)).join(', ');

export function buildPlanMessage(session, formatDayAndTime) {
  if (session.status === 'cancelled') {
    return `${formatTitle(session)} is cancelled.`;
  }
  if (session.status === 'voting') {
    return `${formatTitle(session)}. Tap the time that works for you: ${session.shareUrl}`;
  }
  const sections = [
    [formatTitle(session), formatDayAndTime(getLockedSlot(session).localStart)],
    ['Playing', joinNames(getPlayers(session))],
    ['Waitlist', joinNames(getWaitlist(session))],
    ['After the game', getRestaurant(session)?.name],
    ['Ticket and changes', session.shareUrl],
  ];
  return sections
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n');
}

export function buildReminderMessage(session) {
  return `${joinNames(getUnansweredParticipants(session))}: can you make ${formatTitle(session)}? One tap to answer: ${session.shareUrl}`;
}
