import { getButton, getHeading, pressButton } from './support/actions';
import { createMember } from './support/api';
import {
  getTextMessage,
  listMessageContents,
  longPress,
  openChat,
  openTab,
  postMessage,
  sendText,
} from './support/chat';
import { expect, test } from './support/fixtures';

test('a message and its deletion reach another member', async ({ openApp, organiser, session }) => {
  await postMessage(organiser, session, 'Welcome');
  const memberApp = await openApp(await createMember('Noor', session));
  await openChat(memberApp, 'Welcome');
  const app = await openApp(organiser);
  await openChat(app, 'Welcome');

  await sendText(app, 'Court 3');
  await expect(getTextMessage(memberApp, 'Léa: Court 3')).toBeVisible();

  await longPress(getTextMessage(app, 'You: Court 3'));
  await pressButton(app, 'Delete');
  await pressButton(app, 'Yes, delete');
  await expect(memberApp.getByText('Message deleted', { exact: true })).toBeVisible();
});

test('the tab counts a message until it is read', async ({ openApp, organiser, session }) => {
  const app = await openApp(await createMember('Noor', session));
  await openTab(app, 'Messages');
  await expect(getHeading(app, 'No conversations yet')).toBeVisible();

  await postMessage(organiser, session, 'Welcome');
  await expect(app.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();

  await openChat(app, 'Welcome');
  await expect(getTextMessage(app, 'Léa: Welcome')).toBeVisible();
  await pressButton(app, 'Back');
  await expect(app.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
});

test('a long press deletes a conversation', async ({ openApp, organiser, session }) => {
  await postMessage(organiser, session, 'Welcome');
  const app = await openApp(organiser);
  await openTab(app, 'Messages');

  await longPress(app.getByRole('button', { name: 'Welcome' }));
  await pressButton(app, 'Delete conversation');
  await pressButton(app, 'Yes, delete');

  await expect(getHeading(app, 'No conversations yet')).toBeVisible();
});

test('a photo and a voice clip wait for the network', async ({ openApp, organiser, session }) => {
  await postMessage(organiser, session, 'Welcome');
  const app = await openApp(organiser);
  await openChat(app, 'Welcome');
  await app.context().setOffline(true);

  await pressButton(app, 'Add a photo');
  await pressButton(app, 'Take a photo');
  await pressButton(app, 'Take photo');
  await pressButton(app, 'Use photo');
  await getButton(app, 'Record a voice message').click({ delay: 2500 });
  await sendText(app, 'See above');
  await expect(app.getByText('Waiting for network')).toHaveCount(2);
  await app.context().setOffline(false);

  await expect
    .poll(() => listMessageContents(organiser, session))
    .toEqual(['Welcome', 'photo', 'voice', 'See above']);
});

test('scrolling back loads the next page', async ({ openApp, organiser, session }) => {
  for (let number = 1; number <= 55; number++) {
    await postMessage(organiser, session, `Message ${number}`);
  }
  const app = await openApp(organiser);
  await openChat(app, 'Message 55');
  await getTextMessage(app, 'You: Message 50').hover();

  await expect(async () => {
    await app.mouse.wheel(0, -1500);
    await expect(getTextMessage(app, 'You: Message 1')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 20000 });
});
