import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildMessage,
  createApiError,
  renderChat,
  sendText,
} from '../../../../dev/jest/renderChat';
import * as bubbleModule from '../components/messages/MessageBubble';

describe('a chat of 5,000 messages', () => {
  const messages = Array.from({ length: 5000 }, (value, index) => buildMessage(5000 - index));

  it('mounts only the newest rows', async () => {
    await renderChat({ messages });

    expect(screen.getAllByText(/^Message \d+$/)).toHaveLength(16);
  });

  it('renders no row while the user types', async () => {
    const renderBubble = jest.spyOn(bubbleModule, 'MessageBubble');
    await renderChat({ messages });
    expect(renderBubble).toHaveBeenCalled();
    renderBubble.mockClear();

    fireEvent.changeText(screen.getByLabelText('Message'), 'See you there');

    expect(screen.getByDisplayValue('See you there')).toBeOnTheScreen();
    expect(renderBubble).not.toHaveBeenCalled();
  });
});

describe('sending', () => {
  it('shows the message before the response', async () => {
    await renderChat();

    await sendText('On my way');

    expect(screen.getByText('On my way')).toBeOnTheScreen();
  });

  it('retries a failed message with the same id', async () => {
    const { sendRequest } = await renderChat();
    sendRequest.mockRejectedValueOnce(createApiError(403, 'recipient_unavailable'));
    await sendText('On my way');

    fireEvent.press(screen.getByText('Not sent. Tap to retry'));
    await advanceTime(0);

    const [[firstRequest], [secondRequest]] = sendRequest.mock.calls;
    expect(secondRequest).toEqual({ id: firstRequest.id, type: 'text', body: 'On my way' });
  });

  it('keeps a text that is too long and names the excess', async () => {
    await renderChat();

    await sendText('a'.repeat(4002));

    expect(screen.getByText('This message is 2 characters too long.')).toBeOnTheScreen();
  });
});

describe('a received message', () => {
  it('opens a web address without its trailing punctuation', async () => {
    const messages = [buildMessage(1, { body: 'Book here (example.com/courts).' })];
    const { services } = await renderChat({ messages });

    fireEvent.press(screen.getByText('example.com/courts'));

    expect(services.links.openUrl).toHaveBeenCalledWith('https://example.com/courts');
  });

  it('leaves a file address as text', async () => {
    await renderChat({ messages: [buildMessage(1, { body: 'file:///notes.txt' })] });

    expect(screen.queryByRole('link')).toBeNull();
  });

  it('offers Copy and Report, with haptic feedback, on a long press', async () => {
    const { services } = await renderChat();

    fireEvent(screen.getByText('Message 1'), 'longPress');

    const labels = screen.getAllByText(/^(Copy|Delete|Report)$/).map(text => text.props.children);
    expect(labels).toEqual(['Copy', 'Report']);
    expect(services.haptics.playLongPress).toHaveBeenCalledTimes(1);
  });

  it('shows the playback position of a voice clip', async () => {
    const clip = { type: 'voice', body: null, mediaUrl: 'http://localhost/a', durationSec: 14 };
    const { services } = await renderChat({ messages: [buildMessage(1, clip)] });
    fireEvent.press(screen.getByText('0:14'));
    const [, { onProgress }] = services.audio.startPlayback.mock.lastCall;

    act(() => onProgress({ positionSec: 6.2 }));

    expect(screen.getByText('0:06')).toBeOnTheScreen();
  });
});
