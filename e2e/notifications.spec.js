import { getButton, getHeading, pressButton } from './support/actions';
import { callApi, createMember, lockFirstSlot } from './support/api';
import { expect, test } from './support/fixtures';

const listReminderTitles = app =>
  app.evaluate(() =>
    JSON.parse(localStorage.getItem('device.reminders'))?.map(({ title }) => title),
  );

test('tapping an alert opens its session', async ({ openApp, organiser, session }) => {
  const member = await createMember('Noor', session);
  const app = await openApp(member);
  await app.getByRole('button', { name: session.spotName }).waitFor();
  await lockFirstSlot(organiser, session);

  await app.getByRole('alert').getByText('Padel is locked in').click();

  await expect(app.getByRole('radio', { name: 'min walk' }).first()).toBeVisible();
});

test('opening a session clears the badge', async ({ openApp, organiser, session }) => {
  await createMember('Noor', session);
  const app = await openApp(organiser);
  await getButton(app, 'Notifications, 1 unread').waitFor();

  await app.getByRole('button', { name: session.spotName }).click();
  await pressButton(app, 'Back');

  await expect(getButton(app, 'Notifications')).toBeVisible();
});

test('an inbox row opens its session', async ({ openApp, organiser, session }) => {
  await createMember('Noor', session);
  const app = await openApp(organiser);
  await pressButton(app, 'Notifications, 1 unread');

  await pressButton(app, /^Unread.*Noor/);

  await expect(getHeading(app, 'Padel')).toBeVisible();
});

test('a cancelled session leaves no local reminder', async ({ openApp, organiser, session }) => {
  await lockFirstSlot(organiser, session);
  const app = await openApp(organiser);
  await expect.poll(() => listReminderTitles(app)).toEqual(['Padel starts soon']);

  await callApi(organiser, `POST /sessions/${session.id}/cancel`);

  await expect.poll(() => listReminderTitles(app)).toEqual([]);
});

test('turning reminders off removes the local ones', async ({ openApp, organiser, session }) => {
  await lockFirstSlot(organiser, session);
  const app = await openApp(organiser);
  await expect.poll(() => listReminderTitles(app)).toEqual(['Padel starts soon']);
  await pressButton(app, 'Notifications');
  await pressButton(app, 'Notification settings');

  await app.getByRole('switch', { name: 'Reminders' }).click();

  await expect.poll(() => listReminderTitles(app)).toEqual([]);
});

test('a denied permission leads to the system settings', async ({ openApp, organiser }) => {
  const app = await openApp(organiser, { deviceState: { deniedPermissions: ['notifications'] } });
  await pressButton(app, 'Notifications');
  await pressButton(app, 'Allow notifications');

  await pressButton(app, 'Open Settings');
  await pressButton(app, 'Allow all');

  await expect(app.getByText('Alerts are off on this phone')).toBeHidden();
});
