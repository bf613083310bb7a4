import { getNotificationRoute, isConversationRoute } from './notificationRoutes';

const SESSION_MESSAGE = { conversationId: 's1', sessionId: 's1', actorId: 'sam' };
const DIRECT_MESSAGE = { conversationId: 'c1', sessionId: null, actorId: 'sam' };

describe('getNotificationRoute', () => {
  it.each([
    [{ kind: 'locked', sessionId: 's1' }, 'Session', { sessionId: 's1' }],
    [{ kind: 'restaurant_final', sessionId: 's1' }, 'Ticket', { sessionId: 's1' }],
    [SESSION_MESSAGE, 'Chat', { sessionId: 's1' }],
    [DIRECT_MESSAGE, 'Chat', { conversationId: 'c1' }],
  ])('maps %j to %s', (notification, name, params) => {
    expect(getNotificationRoute(notification)).toEqual({ name, params });
  });
});

describe('isConversationRoute', () => {
  it.each([
    [{ sessionId: 's1' }, SESSION_MESSAGE, true],
    [{ sessionId: 's2' }, SESSION_MESSAGE, false],
    [{ userId: 'sam' }, SESSION_MESSAGE, false],
    [{ conversationId: 'c1' }, DIRECT_MESSAGE, true],
    [{ userId: 'sam' }, DIRECT_MESSAGE, true],
    [{ sessionId: 's1' }, DIRECT_MESSAGE, false],
    [{ sessionId: 's1' }, { sessionId: 's1', conversationId: null }, false],
  ])('for chat %j and notification %j is %s', (params, notification, expected) => {
    expect(isConversationRoute({ name: 'Chat', params }, notification)).toBe(expected);
  });
});
