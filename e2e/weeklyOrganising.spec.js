import { getHeading, getSlot, pressButton, voteAsGuest } from './support/actions';
import {
  createMember,
  createSession,
  createUser,
  getSession,
  getVoteCounts,
  lockFirstSlot,
  voteForFirstSlot,
} from './support/api';
import { expect, test } from './support/fixtures';

const getShareSheet = app => app.getByRole('dialog', { name: 'Share sheet' });

test("next week's link takes 2 taps, and a returning guest votes in 1", async ({
  openSession,
  openPage,
  organiser,
  session,
}) => {
  const page = await openPage(session.shareUrl);
  await voteAsGuest(page, 'Sam', '8 Jul');
  const app = await openSession(organiser, await lockFirstSlot(organiser, session));

  await pressButton(app, 'More');
  await pressButton(app, 'Repeat next week');
  await page.goto(/http\S+\/s\/\w{8}/.exec(await getShareSheet(app).innerText())[0]);
  await getSlot(page, '15 Jul').click();

  const { nextSessionId } = await getSession(organiser, session);
  await expect.poll(() => getVoteCounts(organiser, { id: nextSessionId })).toEqual([1, 0]);
});

test("a guest's withdrawal promotes a waiting member", async ({
  openSession,
  openPage,
  organiser,
}) => {
  const session = await createSession(organiser, { maxPlayers: 2 });
  const page = await openPage(session.shareUrl);
  await voteAsGuest(page, 'Sam', '8 Jul');
  const member = await createMember('Noor', session);
  await voteForFirstSlot(member, session);
  const memberApp = await openSession(member, await lockFirstSlot(organiser, session));
  await memberApp.getByText("You're number 1 on the waitlist").waitFor();

  await page.getByText("I can't make it").click();
  await pressButton(page, 'Yes, give up my place');

  await expect(memberApp.getByText("You're playing")).toBeVisible();
});

test('a changed time comes with a message for the group chat', async ({
  openSession,
  organiser,
  session,
}) => {
  await createMember('Noor', session);
  const app = await openSession(organiser, await lockFirstSlot(organiser, session));
  await pressButton(app, 'Dismiss');

  await pressButton(app, 'More');
  await pressButton(app, 'Change time');
  await pressButton(app, 'Other time');
  await app
    .getByLabel('Date and time')
    .fill(session.slots[0].localStart.replace('19:00:00', '20:15'));
  await pressButton(app, 'Use this time');
  await pressButton(app, 'Move the game');
  await pressButton(app, /We can't email Noor/);

  await expect(getShareSheet(app)).toContainText('8 Jul · 20:15');
});

test('"Open in app" merges the guest into the account', async ({ openApp, openPage, session }) => {
  const page = await openPage(session.shareUrl);
  await voteAsGuest(page, 'Sam', '8 Jul');
  const link = await page.getByRole('link', { name: 'Open in app' }).getAttribute('href');
  const app = await openApp(await createUser('Samuel'), { link });

  await getHeading(app, 'Are you Sam?').waitFor();
  await pressButton(app, "Yes, that's me");

  await expect(getSlot(app, '8 Jul')).toContainText('1 vote · Samuel');
});

test('a guest votes on the restaurant', async ({ openPage, organiser, session }) => {
  const page = await openPage(session.shareUrl);
  await voteAsGuest(page, 'Sam', '8 Jul');
  const { name } = (await lockFirstSlot(organiser, session)).restaurantOptions[1];

  await page.getByRole('button', { name }).click();

  await expect(page.getByRole('button', { pressed: true })).toContainText(name);
});

test('declining every slot offline replaces a queued vote', async ({
  openSession,
  organiser,
  session,
}) => {
  const app = await openSession(organiser, session);
  await getSlot(app, '8 Jul').waitFor();
  await app.context().setOffline(true);

  await getSlot(app, '8 Jul').click();
  await app.getByRole('checkbox', { name: "I can't make any of these" }).click();
  await app.context().setOffline(false);

  await expect
    .poll(() => getSession(organiser, session))
    .toMatchObject({
      participants: [{ attendance: 'declined' }],
      slots: [{ voteCount: 0 }, { voteCount: 0 }],
    });
});
