import {
  fillField,
  getButton,
  getHeading,
  getSlot,
  pressButton,
  registerAccount,
} from './support/actions';
import { createUser, getSession } from './support/api';
import { expect, test } from './support/fixtures';

test('a link survives sign-up and profile setup', async ({ openApp, session }) => {
  const app = await openApp(null, { link: `thirdhalf://s/${session.shareCode}` });

  await registerAccount(app, 'Noor');

  await expect(getButton(app, 'Join')).toBeVisible();
});

test('opening a link does not join', async ({ openApp, organiser, session }) => {
  const app = await openApp(await createUser('Noor'), { link: session.shareUrl });

  await getButton(app, 'Join').waitFor();

  expect((await getSession(organiser, session)).participants).toHaveLength(1);
});

test('one tap on a slot votes and joins', async ({ openApp, session }) => {
  const app = await openApp(await createUser('Noor'), {
    link: `${session.shareUrl}?utm_source=chat`,
  });

  await getSlot(app, '8 Jul').click();

  await expect(getSlot(app, '8 Jul')).toContainText('1 vote · Noor');
});

test('a code typed in lower case with a space joins', async ({ openApp, session }) => {
  const app = await openApp(await createUser('Noor'));

  await pressButton(app, 'I have a code');
  await fillField(app, 'Code or link', session.shareCode.toLowerCase().replace(/^.{4}/, '$& '));
  await pressButton(app, 'Find session');
  await pressButton(app, 'Join');

  await expect(getButton(app, 'Share link')).toBeVisible();
});

test('an unknown link is explained', async ({ openApp, organiser }) => {
  const app = await openApp(organiser, { link: 'thirdhalf://s/ZZZZZZZZ' });

  await expect(getHeading(app, "This session isn't available")).toBeVisible();
});
