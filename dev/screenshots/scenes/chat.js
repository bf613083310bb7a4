import { fillField, openTab, pressButton } from '../../../e2e/support/actions';
import { callApi, createMember } from '../../../e2e/support/api';
import { longPress, postMessage, sendText } from '../../../e2e/support/chat';
import { captureState } from '../capture';
import { DENIED_PERMISSIONS, test } from '../fixtures';
import { closeSheet, goBack, pressRow } from '../navigation';
import { startOutage } from '../outage';

const MAX_RECORDING_DURATION_MS = 120000;

test('conversations', async ({ seededApp: app }) => {
  await openTab(app, 'Messages');
  await captureState(app, 'chat/list');
  await longPress(app.getByRole('button', { name: /^Sam/ }));
  await captureState(app, 'chat/list-menu');
  await pressButton(app, 'Delete conversation');
  await captureState(app, 'chat/list-delete-sheet');
});

test('session and direct chat', async ({ seededApp: app }) => {
  await openTab(app, 'Messages');
  await pressRow(app, /^Padel.*tube/);
  await captureState(app, 'chat/session');
  await longPress(app.getByRole('group', { name: 'new tube' }));
  await captureState(app, 'chat/message-menu');
  await closeSheet(app);
  await longPress(app.getByRole('group', { name: 'Losers pay' }));
  await pressButton(app, 'Delete');
  await captureState(app, 'chat/message-delete-sheet');
  await closeSheet(app);
  await goBack(app);
  await pressRow(app, /^Sam/);
  await fillField(app, 'Message', "Yes! I'll ask Noor and Tom, and book the same court as before");
  await captureState(app, 'chat/direct-keyboard', { isKeyboardOpen: true });
  await app.context().setOffline(true);
  await pressButton(app, 'Send');
  await captureState(app, 'chat/direct-offline');
});

test('photo and voice messages', async ({ openSession, organiser, session }) => {
  const app = await openSession(organiser, session);
  await pressButton(app, 'Chat');
  await captureState(app, 'chat/empty');
  await pressButton(app, 'Add a photo');
  await pressButton(app, 'Take a photo');
  await pressButton(app, 'Take photo');
  await pressButton(app, 'Use photo');
  await pressButton(app, 'Record a voice message');
  await captureState(app, 'chat/recording');
  await pressButton(app, 'Send voice message');
  await pressRow(app, 'You: Photo');
  await captureState(app, 'chat/photo-viewer');
  await pressButton(app, 'Close photo');
  await pressButton(app, 'Record a voice message');
  await app.getByRole('timer').waitFor();
  await app.clock.setSystemTime(Date.now() + MAX_RECORDING_DURATION_MS);
  await app.getByText('Ready to send').waitFor();
  await captureState(app, 'chat/recording-stopped');
});

test('failed message, denied microphone and former member', async ({
  openSession,
  organiser,
  session,
}) => {
  const member = await createMember('Sam', session);
  await postMessage(organiser, session, 'Who has spare balls?');
  const app = await openSession(member, session, DENIED_PERMISSIONS);
  await pressButton(app, 'Chat');
  await pressButton(app, 'Record a voice message');
  await captureState(app, 'chat/microphone-denied');
  await closeSheet(app);
  await app.route(
    '**/messages',
    route => route.fulfill({ status: 403, json: { code: 'recipient_unavailable' } }),
    { times: 1 },
  );
  await sendText(app, "I'll bring a new tube");
  await captureState(app, 'chat/message-failed');
  await callApi(member, `POST /sessions/${session.id}/leave`);
  await captureState(app, 'chat/former-member');
});

test('no conversations', async ({ emptyApp: app }) => {
  await openTab(app, 'Messages');
  await captureState(app, 'chat/list-empty');
});

test('chat outage', async ({ seededApp: app }) => {
  const captureLoadingAndError = await startOutage(app, /conversation/);
  await openTab(app, 'Messages');
  await captureLoadingAndError('chat/list');
  await openTab(app, 'Home');
  await pressRow(app, 'Next up');
  await pressButton(app, 'Chat');
  await captureLoadingAndError('chat/session');
});
