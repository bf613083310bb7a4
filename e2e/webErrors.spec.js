import { fillField, getSlot, pressButton } from './support/actions';
import { getVoteCounts } from './support/api';
import { expect, test } from './support/fixtures';

test('a vote that got an error page can be saved again', async ({
  openPage,
  organiser,
  session,
}) => {
  const page = await openPage(session.shareUrl);
  const response = await page.request.get(`${session.shareUrl}?participantId=truncated`);
  await page.route('**/slot-votes', route => route.fulfill({ response, status: 503 }), {
    times: 1,
  });
  await fillField(page, 'Your name', 'Sam');
  await getSlot(page, '8 Jul').click();
  await page.getByText("We couldn't save your answer").waitFor();

  await pressButton(page, 'Save');

  await expect.poll(() => getVoteCounts(organiser, session)).toEqual([1, 0]);
});
