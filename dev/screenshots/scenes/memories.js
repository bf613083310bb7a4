import { fillField, pressButton } from '../../../e2e/support/actions';
import { captureState } from '../capture';
import { DENIED_PERMISSIONS, test } from '../fixtures';
import { closeSheet, pressRow, selectOption } from '../navigation';
import { startOutage } from '../outage';

async function openSeededMemories(app) {
  await selectOption(app, 'Past');
  await pressRow(app, /Basketball.*Played/);
  await pressButton(app, 'Memories');
}

async function openCamera(app) {
  await pressButton(app, 'Add a memory');
  await pressButton(app, 'Take a photo or video');
}

test('grid and viewer', async ({ seededApp: app }) => {
  await openSeededMemories(app);
  await captureState(app, 'memories/grid');
  await pressRow(app, 'Photo by Tom');
  await captureState(app, 'memories/viewer');
  await pressButton(app, 'Options for this memory');
  await captureState(app, 'memories/viewer-menu');
  await closeSheet(app);
  await pressButton(app, '3 likes');
  await captureState(app, 'memories/likes');
  await pressButton(app, 'Close likes');
  await pressButton(app, '3 comments');
  await captureState(app, 'memories/comments');
  await fillField(app, 'Comment', 'Rematch on Friday?');
  await captureState(app, 'memories/comments-keyboard', { isKeyboardOpen: true });
  await pressButton(app, 'Close comments');
  await captureState(app, 'memories/comment-discard-sheet');
});

test('camera and upload', async ({ openSession, organiser, session }) => {
  const app = await openSession(organiser, session);
  await pressButton(app, 'Memories');
  await captureState(app, 'memories/empty');
  await app.context().setOffline(true);
  await openCamera(app);
  await captureState(app, 'memories/camera');
  await pressButton(app, 'Take photo');
  await captureState(app, 'memories/camera-review');
  await pressButton(app, 'Use photo');
  await captureState(app, 'memories/upload-offline');
  await app.route('**/media*', route =>
    route.fulfill({ status: 422, json: { code: 'photo_unsupported' } }),
  );
  await app.context().setOffline(false);
  await pressRow(app, 'Not uploaded');
  await captureState(app, 'memories/upload-failed');
});

test('video', async ({ openSession, organiser, session }) => {
  const app = await openSession(organiser, session);
  await pressButton(app, 'Memories');
  await openCamera(app);
  await selectOption(app, 'Video');
  await pressButton(app, 'Start recording');
  await captureState(app, 'memories/camera-recording');
  await pressButton(app, 'Stop recording');
  await pressButton(app, 'Use video');
  await pressRow(app, 'Video by Léa');
  await captureState(app, 'memories/viewer-video');
  await app.locator('video').evaluate(video => video.setAttribute('src', 'data:,'));
  await captureState(app, 'memories/viewer-video-error');
  await pressButton(app, 'Options for this memory');
  await pressButton(app, 'Delete memory');
  await captureState(app, 'memories/delete-sheet');
  await closeSheet(app);
  await pressButton(app, '0 comments');
  await captureState(app, 'memories/comments-empty');
});

test('denied camera', async ({ openSession, organiser, session }) => {
  const app = await openSession(organiser, session, DENIED_PERMISSIONS);
  await pressButton(app, 'Memories');
  await openCamera(app);
  await captureState(app, 'memories/camera-denied');
});

test('memories outage', async ({ seededApp: app }) => {
  const captureLoadingAndError = await startOutage(app, /memories$/);
  await openSeededMemories(app);
  await captureLoadingAndError('memories/grid');
});

test('comments outage', async ({ seededApp: app }) => {
  const captureLoadingAndError = await startOutage(app, /comments$/);
  await openSeededMemories(app);
  await pressRow(app, 'Photo by Tom');
  await pressButton(app, '3 comments');
  await captureLoadingAndError('memories/comments');
});

test('missing camera', async ({ openSession, organiser, session }) => {
  const app = await openSession(organiser, session, { deviceState: { hasCamera: false } });
  await pressButton(app, 'Memories');
  await openCamera(app);
  await captureState(app, 'memories/camera-error');
});
