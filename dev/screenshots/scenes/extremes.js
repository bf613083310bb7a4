import { fillField, openTab, pressButton } from '../../../e2e/support/actions';
import { callApi, createMember, lockFirstSlot } from '../../../e2e/support/api';
import { postMessage } from '../../../e2e/support/chat';
import { captureState } from '../capture';
import { createCrowdedSession, generateText, LONGEST_NAME } from '../extremeData';
import { test } from '../fixtures';
import { closeSheet, pressRow } from '../navigation';

test('vote with 40 participants and the longest texts', async ({ openApp }) => {
  const { organiser, session } = await createCrowdedSession();
  const app = await openApp(organiser);
  await captureState(app, 'extremes/home');
  await pressRow(app, session.sport);
  await captureState(app, 'extremes/voting');
  await pressButton(app, 'Lock');
  await captureState(app, 'extremes/lock-sheet');
  await closeSheet(app);
  await pressButton(app, 'Group');
  await captureState(app, 'extremes/group');
});

test('ticket with 40 participants and the longest texts', async ({ openApp }) => {
  const { organiser, session } = await createCrowdedSession();
  await lockFirstSlot(organiser, session);
  const { restaurantOptions } = await callApi(
    organiser,
    `POST /sessions/${session.id}/restaurant-options`,
    { name: generateText(100), address: generateText(150) },
  );
  const optionId = restaurantOptions.find(option => option.lat === null).id;
  await callApi(organiser, `POST /sessions/${session.id}/finalise`, { optionId });
  const app = await openApp(organiser);
  await captureState(app, 'extremes/home-next-up');
  await pressRow(app, session.sport);
  await captureState(app, 'extremes/finalised');
  await pressButton(app, 'View ticket');
  await captureState(app, 'extremes/ticket');
});

test('waitlist of a full session', async ({ openSession }) => {
  const { organiser, session } = await createCrowdedSession();
  const member = await createMember('Sam', session);
  const app = await openSession(member, await lockFirstSlot(organiser, session));
  await pressButton(app, 'Join the waitlist');
  await captureState(app, 'extremes/waitlist');
});

test('chat and profile with the longest texts', async ({ openApp, session }) => {
  const sender = await createMember('Alexandra Featherstonehaugh II', session);
  await postMessage(sender, session, `${generateText(200)} https://example.com/${'x'.repeat(80)}`);
  const app = await openApp(await createMember(LONGEST_NAME, session));
  await openTab(app, 'Profile');
  await captureState(app, 'extremes/own-profile');
  await openTab(app, 'Messages');
  await pressRow(app, 'Padel');
  await fillField(app, 'Message', `${generateText(4000)}!`);
  await captureState(app, 'extremes/chat');
  await pressRow(app, `${sender.displayName}'s profile`);
  await captureState(app, 'extremes/user-profile');
});
