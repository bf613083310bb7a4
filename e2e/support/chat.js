import { randomUUID } from 'node:crypto';

import { fillField, pressButton } from './actions';
import { callApi } from './api';

const LONG_PRESS_DURATION_MS = 900;

export const longPress = locator => locator.click({ delay: LONG_PRESS_DURATION_MS });

export function postMessage(user, session, body) {
  const message = { id: randomUUID(), type: 'text', body };
  return callApi(user, `POST /conversations/${session.id}/messages`, message);
}

/** Returns the body, or else the type, of each stored message, oldest first. */
export async function listMessageContents(user, session) {
  const { items } = await callApi(user, `GET /conversations/${session.id}/messages`);
  return items.map(message => message.body ?? message.type).reverse();
}

export const openTab = (app, name) => app.getByRole('tab', { name }).click();

/** Opens the session chat whose last message is `lastBody`. */
export async function openChat(app, lastBody) {
  await openTab(app, 'Messages');
  await app.getByRole('button', { name: `: ${lastBody},` }).click();
}

/** `label` is the sender and the body, such as `You: Hi`. */
export const getTextMessage = (app, label) => app.getByRole('group', { name: label, exact: true });

export async function sendText(app, text) {
  await fillField(app, 'Message', text);
  await pressButton(app, 'Send');
}
