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
