import notifee, { EventType } from '@notifee/react-native';

import { setPlatform } from '../../../dev/jest/platform';
import { flushPromises } from '../../../dev/jest/promises';
import { registerNotificationHandlers, setTapListener } from './notificationTaps';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const DATA = { sessionId: 'session-1' };
const listener = jest.fn();
let removeListener;

async function addListener() {
  removeListener = setTapListener(listener);
  await flushPromises();
}

function emitEvent(handlerName, { type = EventType.PRESS, id = 'notification-1' } = {}) {
  return notifee[handlerName].mock.lastCall[0]({
    type,
    detail: { notification: { id, data: DATA } },
  });
}

beforeEach(registerNotificationHandlers);
afterEach(() => removeListener());

it.each(['onForegroundEvent', 'onBackgroundEvent'])('delivers a tap from %s', async handlerName => {
  await addListener();

  await emitEvent(handlerName);

  expect(listener.mock.calls).toEqual([[DATA]]);
});

it('ignores a dismissal', async () => {
  await addListener();

  await emitEvent('onForegroundEvent', { type: EventType.DISMISSED });

  expect(listener).not.toHaveBeenCalled();
});

it('delivers a tap that precedes the listener', async () => {
  await emitEvent('onForegroundEvent');

  await addListener();

  expect(listener.mock.calls).toEqual([[DATA]]);
});

describe('the initial notification of Android', () => {
  function mockInitialNotification(id) {
    setPlatform('android');
    notifee.getInitialNotification.mockResolvedValue({ notification: { id, data: DATA } });
  }

  it('is delivered to the first listener only', async () => {
    mockInitialNotification('initial-1');

    await addListener();
    await addListener();

    expect(listener.mock.calls).toEqual([[DATA]]);
  });

  it('is delivered once if an event also reports it', async () => {
    mockInitialNotification('initial-2');
    await emitEvent('onBackgroundEvent', { id: 'initial-2' });

    await addListener();

    expect(listener.mock.calls).toEqual([[DATA]]);
  });
});
