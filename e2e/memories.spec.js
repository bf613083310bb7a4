import { fillField, getButton, pressButton } from './support/actions';
import { createMember } from './support/api';
import { expect, test as baseTest } from './support/fixtures';

const PHOTO_TILE = 'Photo by Léa, 0 likes, 0 comments';

const test = baseTest.extend({
  async openMemories({ openSession, session }, provide) {
    await provide(async (user, options) => {
      const app = await openSession(user, session, options);
      await pressButton(app, 'Memories');
      await expect(getButton(app, 'Add a memory')).toBeVisible();
      return app;
    });
  },
});

async function openCamera(app) {
  await pressButton(app, 'Add a memory');
  await pressButton(app, 'Take a photo or video');
}

async function addPhoto(app) {
  await openCamera(app);
  await pressButton(app, 'Take photo');
  await pressButton(app, 'Use photo');
}

test("acceptance 10: a like and a comment update the counts on another member's device", async ({
  openMemories,
  organiser,
  session,
}) => {
  const memberApp = await openMemories(await createMember('Noor', session));
  const app = await openMemories(organiser);
  await addPhoto(app);

  await pressButton(app, PHOTO_TILE);
  await pressButton(app, 'Like');
  await pressButton(app, '0 comments');
  await fillField(app, 'Comment', 'What a rally');
  await pressButton(app, 'Post comment');

  await expect(getButton(memberApp, 'Photo by Léa, 1 like, 1 comment')).toBeVisible();
});

test('an upload waits for the network and resumes', async ({ openMemories, organiser }) => {
  const app = await openMemories(organiser);
  await app.context().setOffline(true);
  await addPhoto(app);
  await expect(app.getByText('Waiting for network')).toBeVisible();

  await app.context().setOffline(false);

  await expect(getButton(app, PHOTO_TILE)).toBeVisible();
});

test('a text file named a.jpg is refused with the allowed formats', async ({
  openMemories,
  organiser,
}) => {
  const app = await openMemories(organiser);
  const file = { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('plain text') };
  app.once('filechooser', chooser => chooser.setFiles(file));

  await pressButton(app, 'Add a memory');
  await pressButton(app, 'Choose from library');

  await expect(app.getByText('Use JPEG, PNG, HEIC or WebP')).toBeVisible();
});

test('a recorded video plays in the viewer', async ({ openMemories, organiser }) => {
  const app = await openMemories(organiser);
  await openCamera(app);
  await app.getByRole('radio', { name: 'Video' }).click();
  await pressButton(app, 'Start recording');
  await expect(app.getByRole('timer')).toHaveText(/^0:0[2-9]/);
  await pressButton(app, 'Stop recording');
  await pressButton(app, 'Use video');

  await pressButton(app, 'Video by Léa, 0 likes, 0 comments');

  const video = app.locator('video[src*="/media/"]');
  await expect.poll(() => video.evaluate(element => element.currentTime)).toBeGreaterThan(0);
});

test("deleting a memory closes another member's viewer", async ({
  openMemories,
  organiser,
  session,
}) => {
  const app = await openMemories(organiser);
  await addPhoto(app);
  const memberApp = await openMemories(await createMember('Noor', session));
  await pressButton(memberApp, PHOTO_TILE);

  await pressButton(app, PHOTO_TILE);
  await pressButton(app, 'Options for this memory');
  await pressButton(app, 'Delete memory');
  await pressButton(app, 'Yes, delete');

  await expect(getButton(memberApp, 'Add the first one')).toBeVisible();
});

test('a denied camera permission offers Settings', async ({ openMemories, organiser }) => {
  const app = await openMemories(organiser, { deviceState: { deniedPermissions: ['camera'] } });

  await openCamera(app);

  await expect(getButton(app, 'Open Settings')).toBeVisible();
});
