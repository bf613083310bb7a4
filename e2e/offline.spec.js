import { getHeading, getSlot, pressButton, registerAccount } from './support/actions';
import { API_URL } from './support/addresses';
import { createFinalisedSession, createMember, lockFirstSlot } from './support/api';
import {
  getTextMessage,
  listMessageContents,
  openChat,
  openTab,
  postMessage,
  sendText,
} from './support/chat';
import { expect, test } from './support/fixtures';

const readStoredCache = app => app.evaluate(() => localStorage.getItem('queryCache') ?? '');

/** `setOffline` would also block the bundle, which a phone has installed. */
async function restartWithoutNetwork(app) {
  await app.route(`${API_URL}/**`, route => route.abort());
  await app.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await app.reload();
}

test.describe('in a session chat', () => {
  let app;

  test.beforeEach(async ({ openApp, organiser, session }) => {
    await postMessage(organiser, session, 'Welcome');
    app = await openApp(organiser);
    await openChat(app, 'Welcome');
  });

  test('acceptance 9: an offline message is pending, then sends on reconnect', async ({
    organiser,
    session,
  }) => {
    await app.context().setOffline(true);

    await sendText(app, 'See you');
    await expect(app.getByText("You're offline. Messages will send")).toBeVisible();
    await expect(app.getByText('Pending', { exact: true })).toBeVisible();
    await app.context().setOffline(false);

    await expect
      .poll(() => listMessageContents(organiser, session))
      .toEqual(['Welcome', 'See you']);
    await expect(app.getByText('Pending', { exact: true })).toBeHidden();
    await expect(getTextMessage(app, 'You: See you')).toHaveCount(1);
  });

  test('queued messages precede one that is sent on reconnect', async ({ organiser, session }) => {
    await app.context().setOffline(true);
    for (const text of ['1', '2', '3']) {
      await sendText(app, text);
    }

    await app.context().setOffline(false);
    await sendText(app, '4');

    await expect
      .poll(() => listMessageContents(organiser, session))
      .toEqual(['Welcome', '1', '2', '3', '4']);
  });

  test('a restart after a lost response stores one message', async ({ organiser, session }) => {
    await app.route('**/messages', async route => {
      await route.fetch();
      await route.abort();
    });
    await sendText(app, 'Once');
    await expect.poll(() => listMessageContents(organiser, session)).toContain('Once');
    const previewUrl = app.url();
    await app.goto('about:blank');
    await app.unrouteAll({ behavior: 'ignoreErrors' });

    const resend = app.waitForResponse(response => response.request().postData()?.includes('Once'));
    await app.goto(previewUrl);
    await resend;

    expect(await listMessageContents(organiser, session)).toEqual(['Welcome', 'Once']);
  });

  test('the next account inherits no queue and no cache', async ({ organiser, session }) => {
    await app.context().setOffline(true);
    await sendText(app, 'Unsent');
    await pressButton(app, 'Back');
    await openTab(app, 'Profile');
    await pressButton(app, 'Settings');
    await pressButton(app, 'Sign out');
    await pressButton(app, 'Yes, sign out');
    await expect(getHeading(app, 'Pick a time')).toBeVisible();

    await app.context().setOffline(false);
    await registerAccount(app, 'Kim');
    await openTab(app, 'Messages');

    await expect(getHeading(app, 'No conversations yet')).toBeVisible();
    expect(await app.evaluate(() => JSON.stringify(localStorage))).not.toContain(session.id);
    expect(await listMessageContents(organiser, session)).toEqual(['Welcome']);
  });
});

test('a ticket and a chat open after a cold start offline', async ({ openApp, organiser }) => {
  const session = await createFinalisedSession(organiser);
  await postMessage(organiser, session, 'First');
  await postMessage(organiser, session, 'Second');
  const app = await openApp(organiser);
  await expect.poll(() => readStoredCache(app)).toContain(session.shareCode);
  await expect.poll(() => readStoredCache(app)).toContain('"First"');

  await restartWithoutNetwork(app);

  await openChat(app, 'Second');
  await expect(getTextMessage(app, 'You: First')).toBeVisible();
  await pressButton(app, 'Open the session');
  await pressButton(app, 'View ticket');
  await expect(app.getByRole('button', { name: 'Add to calendar' })).toBeVisible();
});

test('a queued vote that arrives after the lock is explained', async ({
  openSession,
  organiser,
  session,
}) => {
  const app = await openSession(await createMember('Noor', session), session);
  await expect(getSlot(app, '9 Jul')).toBeVisible();
  await app.context().setOffline(true);
  await getSlot(app, '9 Jul').click();
  await lockFirstSlot(organiser, session);

  await app.context().setOffline(false);

  await expect(
    app.getByRole('alert').filter({ hasText: "Your vote wasn't counted" }),
  ).toContainText('The time is already locked.');
});
