import { act, fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { apiClient } from '../../src/api/client';
import { renderApp } from './renderApp';

const SAM = { userId: 'user-2', displayName: 'Sam', avatar: { initial: 'S', colorIndex: 1 } };

export const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

export const createApiError = (status, code) =>
  new AxiosError(code, AxiosError.ERR_BAD_RESPONSE, {}, {}, { status, data: { code } });

/** A text message from Sam. */
export function buildMessage(sequence, overrides) {
  return {
    id: `message-${sequence}`,
    conversationId: 'session-1',
    sequence,
    senderId: SAM.userId,
    senderName: SAM.displayName,
    senderAvatar: SAM.avatar,
    type: 'text',
    body: `Message ${sequence}`,
    deleted: false,
    sentAt: '2027-01-10T11:50:00Z',
    ...overrides,
  };
}

/** The `responses` of `renderApp` for one session chat with `messages`, newest first. */
export function buildChatResponses(messages = [buildMessage(1)]) {
  const conversation = {
    id: 'session-1',
    kind: 'session',
    sessionId: 'session-1',
    title: 'Padel',
    memberCount: 2,
    otherMembers: [SAM],
    canSend: true,
    unreadCount: 1,
    lastMessage: messages[0],
  };
  return {
    'GET /conversations': { items: [conversation], nextCursor: null, unreadCount: 1 },
    'GET /conversations/session-1': conversation,
    'GET /conversations/session-1/messages': { items: messages, nextCursor: null },
  };
}

export async function openChat() {
  fireEvent.press(screen.getByRole('tab', { name: /^Messages/ }));
  fireEvent.press(await screen.findByText('Padel'));
  await advanceTime(1000);
}

/** Renders the app in the chat. `sendRequest` receives each message and by default never settles. */
export async function renderChat({ messages, services } = {}) {
  const sendRequest = jest.fn(() => new Promise(() => {}));
  jest
    .spyOn(apiClient, 'post')
    .mockImplementation(async (url, body) =>
      url === '/media' ? { id: 'media-1' } : sendRequest(body),
    );
  const app = await renderApp({ responses: buildChatResponses(messages), services });
  await openChat();
  return { ...app, sendRequest };
}

export async function sendText(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByLabelText('Send'));
  await advanceTime(0);
}
