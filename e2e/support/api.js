/** Arranges test data through the HTTP API. */
import { randomUUID } from 'node:crypto';

import { API_URL } from './addresses';

export const PASSWORD = 'a test password';
export const HELSINKI_SPOT = { spotName: 'Kaisaniemen puisto', spotLat: 60.175, spotLon: 24.9457 };
export const REMOTE_SPOT = { spotName: 'Lemmenjoki trail', spotLat: 68.7, spotLon: 25.9 };

// The server runs on the real clock, so the tests' slots are in the next year.
export const SLOT_YEAR = new Date().getFullYear() + 1;

export const generateEmail = () => `${randomUUID()}@example.com`;

/** `route` is a method and a path, such as `GET /me`. `user` is null for an anonymous request. */
export async function callApi(user, route, body) {
  const [method, path] = route.split(' ');
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(user && { Authorization: `Bearer ${user.token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${route} returned ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? null : response.json();
}

export async function createUser(displayName) {
  const { token } = await callApi(null, 'POST /auth/register', {
    email: generateEmail(),
    password: PASSWORD,
  });
  const account = await callApi({ token }, 'PATCH /me', { displayName, termsAccepted: true });
  return { ...account, token };
}

/** Creates a padel session with the slots 8 Jul 19:00 and 9 Jul 18:30. */
export function createSession(organiser, overrides) {
  return callApi(organiser, 'POST /sessions', {
    id: randomUUID(),
    sport: 'Padel',
    ...HELSINKI_SPOT,
    slots: [
      { localStart: `${SLOT_YEAR}-07-08T19:00:00`, durationMin: 90 },
      { localStart: `${SLOT_YEAR}-07-09T18:30:00`, durationMin: 90 },
    ],
    ...overrides,
  });
}

export const getSession = (user, session) => callApi(user, `GET /sessions/${session.id}`);

export async function getVoteCounts(user, session) {
  return (await getSession(user, session)).slots.map(slot => slot.voteCount);
}

export async function createMember(displayName, session) {
  const user = await createUser(displayName);
  await callApi(user, 'POST /sessions/join', { shareCode: session.shareCode });
  return user;
}

export function voteForFirstSlot(user, session) {
  return callApi(user, `PUT /sessions/${session.id}/slot-votes`, {
    slotIds: [session.slots[0].id],
  });
}

export async function lockFirstSlot(organiser, session) {
  await voteForFirstSlot(organiser, session);
  return callApi(organiser, `POST /sessions/${session.id}/lock`, { slotId: session.slots[0].id });
}

export async function createFinalisedSession(organiser) {
  const session = await lockFirstSlot(organiser, await createSession(organiser));
  return callApi(organiser, `POST /sessions/${session.id}/finalise`, {
    optionId: session.restaurantOptions[0].id,
  });
}
