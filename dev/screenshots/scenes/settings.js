import { fillField, openSettings, pressButton } from '../../../e2e/support/actions';
import { captureState } from '../capture';
import { DENIED_PERMISSIONS, test } from '../fixtures';
import { closeSheet, goBack, pressRow } from '../navigation';
import { startOutage } from '../outage';

test('settings', async ({ seededApp: app }) => {
  await openSettings(app);
  await captureState(app, 'settings/overview');
  await pressRow(app, 'Edit your name and photo');
  await captureState(app, 'settings/edit-profile');
  await goBack(app);
  await pressRow(app, 'Weekly goal');
  await captureState(app, 'settings/goal-sheet');
  await closeSheet(app);
  await pressRow(app, 'Blocked users');
  await captureState(app, 'settings/blocked-users-empty');
  await goBack(app);
  await pressRow(app, 'About');
  await captureState(app, 'settings/about');
});

test('account actions', async ({ emptyApp: app }) => {
  await openSettings(app);
  await pressRow(app, 'your email');
  await captureState(app, 'settings/confirm-email');
  await goBack(app);
  await pressRow(app, 'Sign out');
  await captureState(app, 'settings/sign-out-sheet');
  await closeSheet(app);
  await pressRow(app, 'Delete account');
  await captureState(app, 'settings/delete-account');
  await fillField(app, 'Type DELETE to confirm', 'delete');
  await captureState(app, 'settings/delete-account-invalid', { isKeyboardOpen: true });
});

test('inbox', async ({ seededApp: app }) => {
  await pressRow(app, 'Notifications');
  await captureState(app, 'settings/inbox');
  await pressButton(app, 'Notification settings');
  await captureState(app, 'settings/notifications');
});

test('empty inbox and denied notifications', async ({ openApp, organiser }) => {
  const app = await openApp(organiser, DENIED_PERMISSIONS);
  await pressRow(app, 'Notifications');
  await captureState(app, 'settings/inbox-empty');
  await pressButton(app, 'Notification settings');
  await captureState(app, 'settings/notifications-denied');
});

test('inbox outage', async ({ seededApp: app }) => {
  const captureLoadingAndError = await startOutage(app, /notifications$|notification-settings$/);
  await pressRow(app, 'Notifications');
  await captureLoadingAndError('settings/inbox');
  await pressButton(app, 'Notification settings');
  await captureLoadingAndError('settings/notifications');
});

test('blocked users outage', async ({ seededApp: app }) => {
  const captureLoadingAndError = await startOutage(app, /blocks$/);
  await openSettings(app);
  await pressRow(app, 'Blocked users');
  await captureLoadingAndError('settings/blocked-users');
});
