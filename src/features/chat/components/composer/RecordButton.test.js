import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { PanGestureHandler, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, renderChat } from '../../../../../dev/jest/renderChat';

const VOICE_REQUEST = { id: expect.any(String), type: 'voice', mediaId: 'media-1' };

// `fireGestureHandler` always completes a gesture, so it cannot hold one while time passes.
async function emitGestureEvent(name, event) {
  const { handlerTag } = getByGestureTestId('record-hold');
  act(() => DeviceEventEmitter.emit(name, { handlerTag, translationX: 0, ...event }));
  await advanceTime(0);
}

async function holdButton(durationMs) {
  const event = { oldState: State.BEGAN, state: State.ACTIVE };
  await emitGestureEvent('onGestureHandlerStateChange', event);
  await advanceTime(durationMs);
}

const slideButton = translationX =>
  emitGestureEvent('onGestureHandlerEvent', { state: State.ACTIVE, translationX });

const endHold = (state = State.END) =>
  emitGestureEvent('onGestureHandlerStateChange', { oldState: State.ACTIVE, state });

it('shows the elapsed time during a hold', async () => {
  await renderChat();

  await holdButton(3000);

  expect(screen.getByRole('timer')).toHaveTextContent('0:03');
});

it('sends the clip on release after a short slide', async () => {
  const { sendRequest } = await renderChat();
  await holdButton(3000);

  await slideButton(-40);
  await endHold();

  expect(sendRequest).toHaveBeenCalledWith(VOICE_REQUEST);
});

it('discards the clip after a long slide to the left', async () => {
  const { sendRequest, services } = await renderChat();
  await holdButton(3000);

  await slideButton(-100);
  await endHold();

  expect(services.audio.stopRecording).toHaveBeenCalledTimes(1);
  expect(sendRequest).not.toHaveBeenCalled();
});

it('stops after two minutes', async () => {
  const { services } = await renderChat();
  await holdButton(0);

  jest.setSystemTime(Date.now() + 120000);
  await advanceTime(200);

  expect(screen.getByRole('timer')).toHaveTextContent('2:00');
  expect(services.audio.stopRecording).toHaveBeenCalledTimes(1);
});

it('keeps the clip of a hold that the system interrupts', async () => {
  const { sendRequest } = await renderChat();
  await holdButton(3000);
  await endHold(State.CANCELLED);

  fireEvent.press(screen.getByLabelText('Send voice message'));
  await advanceTime(0);

  expect(sendRequest).toHaveBeenCalledWith(VOICE_REQUEST);
});

it('does not record if the hold ends during the permission prompt', async () => {
  const { services } = await renderChat();
  const grantAfterDelay = () => new Promise(resolve => setTimeout(resolve, 2000, true));
  services.permissions.requestPermission.mockImplementation(grantAfterDelay);
  await holdButton(500);

  await endHold();
  await advanceTime(2000);

  expect(services.audio.startRecording).not.toHaveBeenCalled();
});

it('offers Settings if the microphone is denied', async () => {
  const { services } = await renderChat();
  services.permissions.requestPermission.mockResolvedValue(false);

  await holdButton(500);

  expect(screen.getByText('Open Settings')).toBeOnTheScreen();
});

it('makes swipe back wait for the hold to fail', async () => {
  await renderChat();

  const [blockedRef] = getByGestureTestId('record-hold').config.blocksHandlers;

  const swipeBackHandler = screen.UNSAFE_getAllByType(PanGestureHandler).at(-1).instance;
  expect(blockedRef.current.handlerTag).toBe(swipeBackHandler.handlerTag);
});
