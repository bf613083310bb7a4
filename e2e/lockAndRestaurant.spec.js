import { fillField, getButton, getHeading, pressButton } from './support/actions';
import {
  callApi,
  createMember,
  createSession,
  lockFirstSlot,
  REMOTE_SPOT,
  voteForFirstSlot,
} from './support/api';
import { expect, test } from './support/fixtures';

async function lockLeadingSlot(app) {
  await pressButton(app, 'Lock');
  await pressButton(app, /^Lock \w+ 19:00$/);
}

function voteForRestaurant(user, session, optionIndex) {
  return callApi(user, `PUT /sessions/${session.id}/restaurant-vote`, {
    optionId: session.restaurantOptions[optionIndex].id,
  });
}

test('acceptance 6: a lock notifies members and shows restaurants', async ({
  openSession,
  organiser,
  session,
}) => {
  const member = await createMember('Noor', session);
  await voteForFirstSlot(member, session);
  const memberApp = await openSession(member, session);

  await lockLeadingSlot(await openSession(organiser, session));

  await expect(memberApp.getByRole('alert')).toContainText('Padel is locked in');
  await expect(memberApp.getByRole('radio', { name: 'min walk' })).toHaveCount(10);
});

test('acceptance 7: without restaurants the ticket has Act 1 only', async ({
  openSession,
  organiser,
}) => {
  const session = await createSession(organiser, REMOTE_SPOT);
  await voteForFirstSlot(organiser, session);
  const app = await openSession(organiser, session);

  await lockLeadingSlot(app);
  await pressButton(app, 'Skip Act 2');
  await pressButton(app, 'Just the game');

  await expect(getHeading(app, /^Act \d/)).toHaveText(['Act 1 · The game']);
});

test("a member's restaurant vote ends up on the ticket", async ({
  openSession,
  organiser,
  session,
}) => {
  const member = await createMember('Noor', session);
  const { name } = (await lockFirstSlot(organiser, session)).restaurantOptions[2];
  const memberApp = await openSession(member, session);
  const app = await openSession(organiser, session);

  await memberApp.getByRole('radio', { name }).click();
  await app.getByText('Leading, 1 of 1').waitFor();
  await pressButton(app, 'Close vote');
  await pressButton(app, 'Confirm winner');
  await pressButton(memberApp, 'View ticket');

  await expect(getHeading(memberApp, name)).toBeVisible();
});

test('a tie preselects no restaurant', async ({ openSession, organiser, session }) => {
  const member = await createMember('Noor', session);
  const lockedSession = await lockFirstSlot(organiser, session);
  await voteForRestaurant(organiser, lockedSession, 0);
  await voteForRestaurant(member, lockedSession, 1);
  const app = await openSession(organiser, session);

  await pressButton(app, 'Close vote');

  await expect(app.getByText("It's a tie, so you decide.")).toBeVisible();
  await expect(getButton(app, 'Confirm winner')).toBeDisabled();
});

test('the organiser adds a restaurant by name', async ({ openSession, organiser }) => {
  const session = await lockFirstSlot(organiser, await createSession(organiser, REMOTE_SPOT));
  const app = await openSession(organiser, session);

  await pressButton(app, 'Add a restaurant');
  await fillField(app, 'Restaurant name', 'Camp kitchen');
  await pressButton(app, 'Add to the vote');

  await expect(app.getByRole('radio', { name: 'Camp kitchen' })).toBeVisible();
});
