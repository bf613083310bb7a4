import { fillField, getHeading, getSlot, pressButton, voteAsGuest } from './support/actions';
import { createSession, getVoteCounts, lockFirstSlot, SLOT_YEAR } from './support/api';
import { expect, test } from './support/fixtures';

test("acceptance 3: a guest's vote reaches the organiser's app", async ({
  openApp,
  openPage,
  organiser,
  session,
}) => {
  const app = await openApp(organiser);
  await pressButton(app, /Padel/);
  await expect(getSlot(app, '8 Jul')).toContainText('No votes yet');

  await voteAsGuest(await openPage(session.shareUrl), 'Sam', '8 Jul');

  await expect(getSlot(app, '8 Jul')).toContainText('1 vote · Sam', { timeout: 5000 });
});

test('acceptance 4: a repeat visit moves the vote', async ({ openPage, organiser, session }) => {
  const page = await openPage(session.shareUrl);
  await voteAsGuest(page, 'Sam', '8 Jul');
  await page.evaluate(() => [localStorage, sessionStorage].forEach(storage => storage.clear()));
  await page.goto(session.shareUrl);

  await getSlot(page, '9 Jul').click();

  await expect(getSlot(page, '9 Jul')).toHaveAccessibleName(/1 vote/);
  expect(await getVoteCounts(organiser, session)).toEqual([0, 1]);
});

test('the switch turns taps into toggles', async ({ openPage, organiser, session }) => {
  const page = await openPage(session.shareUrl);
  await voteAsGuest(page, 'Sam', '8 Jul');

  await page.getByRole('switch', { name: 'I can make more than one' }).click();
  await getSlot(page, '9 Jul').click();

  await expect.poll(() => getVoteCounts(organiser, session)).toEqual([1, 1]);
});

test('a tap before the name is saved once the name is given', async ({
  openPage,
  organiser,
  session,
}) => {
  const page = await openPage(session.shareUrl);
  await getSlot(page, '9 Jul').click();
  await page.getByText('Add your name').waitFor();

  await fillField(page, 'Your name', 'Sam');
  await page.keyboard.press('Enter');

  await expect.poll(() => getVoteCounts(organiser, session)).toEqual([0, 1]);
});

test('a second person can answer in the same browser', async ({ openPage, organiser, session }) => {
  const page = await openPage(session.shareUrl);
  await voteAsGuest(page, 'Ana', '8 Jul');

  await fillField(page, 'Your name', 'Ben');
  await getSlot(page, '8 Jul').click();
  await pressButton(page, 'Someone else');

  await expect.poll(() => getVoteCounts(organiser, session)).toEqual([2, 0]);
});

test('a vote that failed offline can be saved again', async ({ openPage, organiser, session }) => {
  const page = await openPage(session.shareUrl);
  await fillField(page, 'Your name', 'Sam');
  await page.context().setOffline(true);
  await getSlot(page, '8 Jul').click();
  await page.getByText("We couldn't save your answer").waitFor();

  await page.context().setOffline(false);
  await pressButton(page, 'Save');

  await expect.poll(() => getVoteCounts(organiser, session)).toEqual([1, 0]);
});

test('voting works without JavaScript', async ({ openPage, organiser, session }) => {
  const page = await openPage(session.shareUrl, { javaScriptEnabled: false });

  await fillField(page, 'Your name', 'Sam');
  await getSlot(page, '8 Jul').click();
  await pressButton(page, 'Save');

  await expect.poll(() => getVoteCounts(organiser, session)).toEqual([1, 0]);
});

test('an open page shows the locked slot', async ({ openPage, organiser, session }) => {
  const page = await openPage(session.shareUrl);

  await lockFirstSlot(organiser, session);

  await expect(getHeading(page, 'The time is locked')).toBeVisible();
  await expect(page.getByRole('article')).toContainText('8 Jul');
});

test("a browser in another zone sees the spot's time and zone", async ({ openPage, organiser }) => {
  const session = await createSession(organiser, {
    spotLat: 48.8566,
    spotLon: 2.3522,
    slots: [{ localStart: `${SLOT_YEAR}-07-09T00:30:00`, durationMin: 90 }],
  });

  const page = await openPage(session.shareUrl, { timezoneId: 'UTC' });

  await expect(getSlot(page, '9 Jul, 00:30')).toBeAttached();
  await expect(page.getByText('Times are in Paris time.')).toBeVisible();
});

test('a browser in the same zone sees no zone name', async ({ openPage, session }) => {
  const page = await openPage(session.shareUrl);

  await expect(page.getByText('Times are in Helsinki time.')).toHaveAttribute('hidden');
});

test('times follow a 12-hour browser', async ({ openPage, session }) => {
  const page = await openPage(session.shareUrl, { locale: 'en-US' });

  await expect(getSlot(page, '8 Jul')).toHaveAccessibleName(/7:00\sPM – 8:30\sPM/);
});

test('an avatar shows the whole first character', async ({ openPage, session }) => {
  const page = await openPage(session.shareUrl);

  await voteAsGuest(page, '🎾Ana', '8 Jul');

  await expect(page.locator('.avatar')).toHaveText('🎾');
});

test('the page transfers at most 50 kB with both font files', async ({ openPage, organiser }) => {
  const session = await createSession(organiser, { spotName: 'Łódź Arena' });
  const page = await openPage(session.shareUrl);

  const byteCount = await page.evaluate(async () => {
    await document.fonts.ready;
    return performance.getEntries().reduce((sum, entry) => sum + (entry.transferSize ?? 0), 0);
  });

  expect(byteCount).toBeGreaterThan(30000);
  expect(byteCount).toBeLessThanOrEqual(50000);
});
