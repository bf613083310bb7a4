/** Data at the limits that the API allows. */
import { callApi, createSession, createUser, SLOT_YEAR } from '../../e2e/support/api';

const PARTICIPANT_COUNT = 40;
const FILLER_TEXT = 'Meet at the north gate behind the old swimming hall and bring a light shirt. ';

export const LONGEST_NAME = 'Maximiliana Wolfeschlegelstein';

export const generateText = length => ''.padEnd(length, FILLER_TEXT);

/** Creates a session with the longest texts, six slots and 40 participants. */
export async function createCrowdedSession() {
  const organiser = await createUser(LONGEST_NAME);
  const session = await createSession(organiser, {
    sport: 'Underwater hockey championship',
    spotName: 'Kansainvälinen urheilukeskus, '.padEnd(100, FILLER_TEXT).trim(),
    note: generateText(200),
    maxPlayers: 30,
    slots: [10, 11, 12, 13, 14, 15].map(day => ({
      localStart: `${SLOT_YEAR}-07-${day}T22:30:00`,
      durationMin: 300,
    })),
  });
  const guestsPath = `/sessions/${session.id}/guests`;
  for (let number = 1; number < PARTICIPANT_COUNT; number++) {
    const displayName = `Alexandra Featherstonehaugh ${number}`;
    const { participants } = await callApi(organiser, `POST ${guestsPath}`, { displayName });
    const guest = participants.find(participant => participant.displayName === displayName);
    const slotIds = session.slots.slice(0, 1 + (number % 5)).map(slot => slot.id);
    await callApi(organiser, `PUT ${guestsPath}/${guest.id}/slot-votes`, { slotIds });
  }
  return { organiser, session };
}
