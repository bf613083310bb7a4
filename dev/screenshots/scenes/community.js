import { randomUUID } from 'node:crypto';

import { fillField, openSettings, openTab, pressButton } from '../../../e2e/support/actions';
import { createUser } from '../../../e2e/support/api';
import { longPress } from '../../../e2e/support/chat';
import { captureState } from '../capture';
import { DENIED_PERMISSIONS, test } from '../fixtures';
import { closeSheet, goBack, pressRow } from '../navigation';
import { startOutage } from '../outage';

test('discover', async ({ seededApp: app }) => {
  await openTab(app, 'Discover');
  await captureState(app, 'community/discover');
  await fillField(app, 'Search a sport or a place', 'Curling');
  await captureState(app, 'community/discover-no-match', { isKeyboardOpen: true });
});

test('discover offline and without a location', async ({ openApp, seededUser }) => {
  const app = await openApp(seededUser, DENIED_PERMISSIONS);
  await openTab(app, 'Discover');
  await app.getByRole('button', { name: 'Väinämöisen kenttä' }).waitFor();
  await app.context().setOffline(true);
  await captureState(app, 'community/discover-offline');
  await pressRow(app, 'Use my location');
  await captureState(app, 'community/discover-location-denied');
});

test('no public sessions', async ({ emptyApp: app }) => {
  await app.route('**/discover*', route =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await openTab(app, 'Discover');
  await captureState(app, 'community/discover-empty');
});

test('profiles', async ({ seededApp: app }) => {
  await openTab(app, 'Profile');
  await captureState(app, 'community/profile');
  await longPress(app.getByRole('button', { name: /^Sam/ }));
  await captureState(app, 'community/contact-menu');
  await pressButton(app, 'Remove contact');
  await captureState(app, 'community/remove-contact-sheet');
  await closeSheet(app);
  await pressRow(app, /^Sam/);
  await captureState(app, 'community/user');
});

test('empty profile', async ({ emptyApp: app }) => {
  await openTab(app, 'Profile');
  await captureState(app, 'community/profile-empty');
});

test('block a user', async ({ openApp, organiser }) => {
  const user = await createUser('Robin');
  const app = await openApp(organiser, { link: `thirdhalf://u/${user.id}` });
  await pressButton(app, 'More options');
  await pressButton(app, 'Block user');
  await captureState(app, 'community/block-sheet');
  await pressButton(app, 'Block');
  await captureState(app, 'community/user-blocked');
  await goBack(app);
  await openSettings(app);
  await pressRow(app, 'Blocked users');
  await captureState(app, 'community/blocked-users');
});

test('deleted user', async ({ openApp, organiser }) => {
  const app = await openApp(organiser, { link: `thirdhalf://u/${randomUUID()}` });
  await captureState(app, 'community/user-not-found');
});

test('community outage', async ({ seededApp: app }) => {
  const captureLoadingAndError = await startOutage(app, /^\/(discover|me\/weekly-progress|users)/);
  await openTab(app, 'Discover');
  await captureLoadingAndError('community/discover');
  await openTab(app, 'Profile');
  await captureLoadingAndError('community/profile');
  await app.goto(`${app.url()}#thirdhalf://u/${randomUUID()}`);
  await captureLoadingAndError('community/user');
});
