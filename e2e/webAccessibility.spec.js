import { AxeBuilder } from '@axe-core/playwright';

import { fillField, getHeading, getSlot, pressButton, voteAsGuest } from './support/actions';
import { API_URL } from './support/addresses';
import { callApi, generateEmail, lockFirstSlot } from './support/api';
import { expect, test } from './support/fixtures';
import { endSession } from './support/serverCommands';

test.use({ viewport: { width: 320, height: 568 } });

/** Waits for `heading`, then runs axe in both themes. */
async function expectAccessiblePage(page, heading) {
  await getHeading(page, heading).waitFor();
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    // Legacy mode opens no second page. It omits only cross-origin frames, which no page has.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    expect(violations, `"${heading}" in the ${colorScheme} theme`).toEqual([]);
  }
}

async function waitForEmail(recipient) {
  const listMessages = () => callApi(null, `GET /dev/mailbox/${recipient}`);
  await expect.poll(listMessages).toHaveLength(1);
  return `${API_URL}/dev/mailbox/${recipient}/0`;
}

test('the vote page is accessible around a vote', async ({ openPage, session }) => {
  const page = await openPage(session.shareUrl);
  await getSlot(page, '9 Jul').click();
  await page.getByText('Add your name').waitFor();
  await expectAccessiblePage(page, 'Tap a time to vote');

  await voteAsGuest(page, 'Sam', '8 Jul');
  await page.getByText('Email me the final time').click();
  await page.getByText('Delete my response').click();
  await expectAccessiblePage(page, 'Tap a time to vote');
});

test('the ticket is accessible in each status', async ({ openPage, organiser, session }) => {
  const page = await openPage(session.shareUrl);
  await voteAsGuest(page, 'Sam', '8 Jul');

  const [option] = (await lockFirstSlot(organiser, session)).restaurantOptions;
  await expectAccessiblePage(page, 'Where shall we eat?');

  await callApi(organiser, `POST /sessions/${session.id}/finalise`, { optionId: option.id });
  await expectAccessiblePage(await openPage(session.shareUrl), 'Can you make it?');
  await expectAccessiblePage(page, 'Your ticket is ready');

  await endSession(session);
  await expectAccessiblePage(page, 'This game has been played');
});

test('a cancelled session is accessible', async ({ openPage, organiser, session }) => {
  await callApi(organiser, `POST /sessions/${session.id}/cancel`);

  await expectAccessiblePage(await openPage(session.shareUrl), 'This session was cancelled');
});

test('a personal link is accessible', async ({ openPage, organiser, session }) => {
  const guestsRoute = `POST /sessions/${session.id}/guests`;
  const { participants } = await callApi(organiser, guestsRoute, { displayName: 'Sam' });

  const { url } = await callApi(organiser, `${guestsRoute}/${participants[1].id}/personal-link`);

  await expectAccessiblePage(await openPage(url), 'Are you Sam?');
});

test("a guest's email and its pages are accessible", async ({ openPage, session }) => {
  const email = generateEmail();
  const page = await openPage(session.shareUrl);
  await voteAsGuest(page, 'Sam', '8 Jul');
  await page.request.post(`${session.shareUrl}/email`, { form: { email } });

  await page.goto(await waitForEmail(email));
  await expectAccessiblePage(page, 'Confirm your email updates');
  await page.getByRole('link', { name: 'Confirm updates' }).click();
  await expectAccessiblePage(page, 'Get updates by email?');
  await page.goto(page.url().replace(/confirm$/, 'stop'));
  await expectAccessiblePage(page, 'Stop email updates?');
  await pressButton(page, 'Stop the emails');
  await expectAccessiblePage(page, 'Email updates are off');
});

test('each step of account deletion is accessible', async ({ openPage, organiser }) => {
  const page = await openPage(`${API_URL}/delete-account`);
  await expectAccessiblePage(page, 'Delete your account');

  await fillField(page, 'Email', organiser.email);
  await pressButton(page, 'Email me the link');
  await expectAccessiblePage(page, 'Check your email');

  await page.goto(await waitForEmail(organiser.email));
  await page.getByRole('link', { name: 'Review and delete' }).click();
  await expectAccessiblePage(page, 'Delete your account?');

  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await pressButton(page, 'Delete my account');
  await expectAccessiblePage(page, 'Your account is deleted');
});

test('the information and error pages are accessible', async ({ page, organiser, session }) => {
  const headingsByPath = {
    '/terms': 'Terms of use',
    '/privacy': 'Privacy policy',
    '/support': 'Help and support',
    [`/u/${organiser.id}`]: 'Léa',
    '/u/unknown': "This profile isn't available",
    '/unsubscribe/unknown': "This link doesn't work",
    '/s/unknown': "This link doesn't work",
    [`/s/${session.shareCode}?participantId=truncated`]: "That didn't work",
  };

  for (const [path, heading] of Object.entries(headingsByPath)) {
    await page.goto(`${API_URL}${path}`);
    await expectAccessiblePage(page, heading);
  }
});
