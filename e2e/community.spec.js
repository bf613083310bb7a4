import { randomUUID } from 'node:crypto';

import {
  fillField,
  getButton,
  getHeading,
  openSettings,
  openTab,
  pressButton,
} from './support/actions';
import {
  callApi,
  createMember,
  createSession,
  createUser,
  lockFirstSlot,
  PASSWORD,
} from './support/api';
import { expect, test } from './support/fixtures';
import { endSession } from './support/serverCommands';

const LONG_PRESS_MS = 800;

const createPublicSession = (organiser, overrides) =>
  createSession(organiser, { visibility: 'public', ...overrides });

test('acceptance 11: one done session of a goal of 3 shows 1 of 3', async ({
  openApp,
  organiser,
  session,
}) => {
  await callApi(organiser, 'PATCH /me', { weeklyGoal: 3 });
  await endSession(await lockFirstSlot(organiser, session));
  const app = await openApp(organiser);

  await openTab(app, 'Profile');

  await expect(app.getByRole('img', { name: '1 of 3 sessions this week' })).toHaveText('1 of 3');
});

test('acceptance 12: a deleted account cannot sign in, its session is cancelled and its messages show "Deleted user"', async ({
  openApp,
  organiser,
  session,
}) => {
  const member = await createMember('Noor', session);
  const message = { id: randomUUID(), type: 'text', body: 'Court 3 is booked' };
  await callApi(organiser, `POST /conversations/${session.id}/messages`, message);
  const app = await openApp(organiser);

  await openSettings(app);
  await pressButton(app, 'Delete account');
  await fillField(app, 'Type DELETE to confirm', 'DELETE');
  await pressButton(app, 'Delete my account');

  await expect(app.getByText('Your account is deleted')).toBeVisible();
  await fillField(app, 'Email', organiser.email);
  await fillField(app, 'Password', PASSWORD);
  await pressButton(app, 'Sign in');
  await expect(app.getByText("That email and password don't match.")).toBeVisible();

  const memberApp = await openApp(member);
  await memberApp.getByRole('radio', { name: 'Past' }).click();
  await expect(memberApp.getByRole('button', { name: session.spotName })).toContainText(
    'Cancelled',
  );
  await openTab(memberApp, 'Messages');
  await memberApp.getByRole('button', { name: /^Padel/ }).click();
  await expect(memberApp.getByText(/^Deleted user ·/)).toBeVisible();
  await expect(memberApp.getByText(message.body)).toHaveCount(0);
});

test('the nearest public session is joined after its preview', async ({ openApp, organiser }) => {
  await createPublicSession(organiser, {
    spotName: 'Oulu far court',
    spotLat: 65.1,
    spotLon: 25.5,
  });
  await createPublicSession(organiser, {
    spotName: 'Oulu near court',
    spotLat: 65.01,
    spotLon: 25.5,
  });
  const app = await openApp(await createUser('Tom'), {
    deviceState: { position: { lat: 65, lon: 25.5 } },
  });
  const cards = app.getByRole('button', { name: /Oulu/ });

  await openTab(app, 'Discover');
  await expect(cards).toHaveText([/1\.1 km.*near court/, /11 km.*far court/]);
  await cards.first().click();
  await app.getByRole('button', { name: /^Join/ }).click();
  await expect(app.getByRole('button', { name: /^Chat/ })).toBeVisible();
  await pressButton(app, 'Back');

  await expect(cards.first()).toContainText('Joined');
});

test('a profile link adds a contact, whom a long press removes', async ({ openApp, organiser }) => {
  const app = await openApp(await createUser('Tom'), { link: organiser.profileUrl });

  await pressButton(app, 'Add contact');
  await expect(app.getByText('In your contacts')).toBeVisible();
  await pressButton(app, 'Back');
  await openTab(app, 'Profile');
  await app.getByRole('button', { name: /^Léa/ }).click({ delay: LONG_PRESS_MS });
  await pressButton(app, 'Remove contact');
  await pressButton(app, 'Remove');

  await expect(app.getByText('No contacts yet.')).toBeVisible();
});

test('a blocked user is unblocked in Settings', async ({ openApp, organiser }) => {
  const app = await openApp(await createUser('Tom'), { link: organiser.profileUrl });

  await pressButton(app, 'More options');
  await pressButton(app, 'Block user');
  await pressButton(app, 'Block');
  await expect(getButton(app, 'Unblock')).toBeVisible();
  await pressButton(app, 'Back');
  await openSettings(app);
  await pressButton(app, 'Blocked users');
  await pressButton(app, 'Unblock Léa');

  await expect(getHeading(app, "You haven't blocked anyone")).toBeVisible();
});

test('a photo from the library becomes the profile photo', async ({ openApp, organiser }) => {
  const app = await openApp(organiser);
  await openTab(app, 'Profile');
  await pressButton(app, 'Edit profile');
  const photo = { name: 'me.png', mimeType: 'image/png', buffer: await app.screenshot() };
  app.once('filechooser', chooser => chooser.setFiles(photo));

  await pressButton(app, 'Add a photo (optional)');
  await pressButton(app, 'Choose from library');
  await expect(getButton(app, 'Change photo')).toBeVisible();
  await pressButton(app, 'Save');

  await expect(getButton(app, 'Edit profile').locator('img')).toHaveAttribute('src', /thumbnail/);
});
