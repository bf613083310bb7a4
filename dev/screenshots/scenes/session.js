import { fillField, getSlot, pressButton, voteAsGuest } from '../../../e2e/support/actions';
import {
  callApi,
  createMember,
  createSession,
  createUser,
  lockFirstSlot,
  REMOTE_SPOT,
} from '../../../e2e/support/api';
import { captureState } from '../capture';
import { DENIED_PERMISSIONS, test } from '../fixtures';
import { closeSheet, goBack, pressRow, selectOption, selectSessionAction } from '../navigation';
import { startOutage } from '../outage';

test('time vote', async ({ seededApp: app }) => {
  await pressRow(app, /Football.*Voting/);
  await captureState(app, 'session/voting');
  await pressButton(app, 'Lock');
  await captureState(app, 'session/lock-sheet');
  await app.context().setOffline(true);
  await pressRow(app, /^Lock .*\d/);
  await captureState(app, 'session/lock-sheet-failed');
  await closeSheet(app);
  await getSlot(app, '19:00').click();
  await captureState(app, 'session/voting-offline');
});

test('restaurant vote of a member', async ({ seededApp: app }) => {
  await pressRow(app, /Running.*Picking food/);
  await captureState(app, 'session/restaurants');
  await pressButton(app, 'Drop out');
  await captureState(app, 'session/drop-out-sheet');
  await closeSheet(app);
  await selectSessionAction(app, 'Leave session');
  await captureState(app, 'session/leave-sheet');
  await closeSheet(app);
  await selectSessionAction(app, 'Report session');
  await selectOption(app, 'Something else');
  await captureState(app, 'session/report-sheet');
});

test('restaurant vote of the organiser', async ({ openSession, organiser, session }) => {
  const app = await openSession(organiser, await lockFirstSlot(organiser, session));
  await app.getByRole('radio', { name: 'min walk' }).first().click();
  await captureState(app, 'session/restaurants-organiser');
  await pressButton(app, 'Close vote');
  await captureState(app, 'session/close-vote-sheet');
});

test('no restaurants nearby', async ({ openSession, organiser }) => {
  const session = await lockFirstSlot(organiser, await createSession(organiser, REMOTE_SPOT));
  const app = await openSession(organiser, session);
  await captureState(app, 'session/restaurants-empty');
  await pressButton(app, 'Add a restaurant');
  await fillField(app, 'Restaurant name', 'Ahkun Tupa');
  await captureState(app, 'session/add-restaurant-sheet', { isKeyboardOpen: true });
});

test('ticket', async ({ openApp, seededUser }) => {
  const app = await openApp(seededUser, DENIED_PERMISSIONS);
  await pressRow(app, 'Next up');
  await captureState(app, 'session/finalised');
  await pressButton(app, 'View ticket');
  await captureState(app, 'session/ticket');
  await pressButton(app, 'Add to calendar');
  await captureState(app, 'session/ticket-calendar-denied');
});

test('ticket that is already in the calendar', async ({ openSession, organiser, session }) => {
  const app = await openSession(organiser, await lockFirstSlot(organiser, session));
  await pressButton(app, 'Ticket');
  await pressButton(app, 'Add to calendar');
  await pressButton(app, 'Save');
  const { localStart, durationMin } = session.slots[1];
  await callApi(organiser, `POST /sessions/${session.id}/reschedule`, { localStart, durationMin });
  await pressButton(app, 'Add to calendar');
  await app.getByText('The time has changed').waitFor();
  await captureState(app, 'session/ticket-moved-sheet');
});

test('played session', async ({ seededApp: app }) => {
  await selectOption(app, 'Past');
  await pressRow(app, /Basketball.*Played/);
  await captureState(app, 'session/played');
});

test('cancelled session', async ({ openSession, organiser, session }) => {
  const app = await openSession(organiser, await lockFirstSlot(organiser, session));
  await pressButton(app, 'Ticket');
  await callApi(organiser, `POST /sessions/${session.id}/cancel`);
  await captureState(app, 'session/ticket-cancelled');
  await goBack(app);
  await captureState(app, 'session/cancelled');
});

test('unanswered and former member', async ({ openSession, organiser, session }) => {
  const member = await createMember('Sam', session);
  const app = await openSession(member, await lockFirstSlot(organiser, session));
  await captureState(app, 'session/attendance-unanswered');
  await callApi(member, `POST /sessions/${session.id}/leave`);
  await captureState(app, 'session/former-member');
});

test('invitation link', async ({ openApp, openPage, session }) => {
  const page = await openPage(session.shareUrl);
  await voteAsGuest(page, 'Sam', '8 Jul');
  const link = await page.getByRole('link', { name: 'Open in app' }).getAttribute('href');
  const app = await openApp(await createUser('Samuel'), { link });
  await captureState(app, 'session/merge-prompt');
  await pressButton(app, "No, I'm someone else");
  await captureState(app, 'session/preview');
});

test('expired merge token', async ({ openApp, session }) => {
  const link = `thirdhalf://s/${session.shareCode}?mergeToken=expired`;
  const app = await openApp(await createUser('Sam'), { link });
  await app.getByText('This link has expired').waitFor();
  await captureState(app, 'session/preview-expired');
});

test('unknown link', async ({ openApp, organiser }) => {
  const app = await openApp(organiser, { link: 'thirdhalf://s/ABCD2345' });
  await captureState(app, 'session/preview-not-found');
});

test('session outage', async ({ seededApp: app }) => {
  const captureLoadingAndError = await startOutage(app, /^\/sessions\/[\w-]{36}$/);
  await pressRow(app, 'Next up');
  await captureLoadingAndError('session/detail');
});

test('passed slots', async ({ openSession, organiser, session }) => {
  const app = await openSession(organiser, session);
  await goBack(app);
  await app.clock.setSystemTime(session.slots[1].start);
  await pressRow(app, session.spotName);
  await captureState(app, 'session/slots-passed');
});
