import { getButton, getHeading, getSlot, pressButton } from './support/actions';
import { createMember, getVoteCounts } from './support/api';
import { expect, test } from './support/fixtures';

test('taps in the app toggle votes', async ({ openSession, organiser, session }) => {
  const app = await openSession(organiser, session);

  await getSlot(app, '8 Jul').click();
  await getSlot(app, '9 Jul').click();
  await getSlot(app, '8 Jul').click();

  await expect.poll(() => getVoteCounts(organiser, session)).toEqual([0, 1]);
});

test('a vote appears before the response', async ({ openSession, organiser, session }) => {
  const app = await openSession(organiser, session);
  await app.route('**/slot-votes', () => {});

  await getSlot(app, '8 Jul').click();

  await expect(getSlot(app, '8 Jul')).toContainText('1 vote · Léa');
});

test('the organiser adds a time', async ({ openSession, organiser, session }) => {
  const app = await openSession(organiser, session);

  await pressButton(app, 'More');
  await pressButton(app, 'Edit times');
  await app.getByRole('checkbox', { name: '19:00', exact: true }).click();
  await pressButton(app, 'Add times');

  await expect(app.getByRole('checkbox', { name: 'No votes yet' })).toHaveCount(3);
});

test('a cancellation reaches the web page', async ({
  openSession,
  openPage,
  organiser,
  session,
}) => {
  const page = await openPage(session.shareUrl);
  const app = await openSession(organiser, session);

  await pressButton(app, 'More');
  await pressButton(app, 'Cancel session');
  await pressButton(app, 'Yes, cancel it');

  await expect(getHeading(page, 'This session was cancelled')).toBeVisible();
});

test('a member who leaves returns to an empty Home', async ({ openSession, session }) => {
  const app = await openSession(await createMember('Noor', session), session);

  await pressButton(app, 'More');
  await pressButton(app, 'Leave session');
  await pressButton(app, 'Yes, leave');

  await expect(getHeading(app, 'No sessions yet')).toBeVisible();
});

test('a removed member loses the open session', async ({ openSession, organiser, session }) => {
  const memberApp = await openSession(await createMember('Noor', session), session);
  const app = await openSession(organiser, session);

  await pressButton(app, 'Group');
  await pressButton(app, 'Options for Noor');
  await pressButton(app, 'Remove from session');
  await pressButton(app, 'Yes, remove');

  await expect(getButton(memberApp, 'Back to Home')).toBeVisible();
});
