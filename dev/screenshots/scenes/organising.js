import { fillField, pressButton } from '../../../e2e/support/actions';
import { createMember } from '../../../e2e/support/api';
import { captureState } from '../capture';
import { test } from '../fixtures';
import { closeSheet, goBack, pressRow, selectSessionAction } from '../navigation';
import { startOutage } from '../outage';

test('edit a session in voting', async ({ seededApp: app }) => {
  await pressRow(app, /Football.*Voting/);
  await pressButton(app, 'More');
  await captureState(app, 'organising/menu');
  await pressButton(app, 'Edit times');
  await captureState(app, 'organising/edit-times');
  await goBack(app);
  await selectSessionAction(app, 'Vote deadline');
  await app.getByRole('radio').nth(1).click();
  await captureState(app, 'organising/deadline');
  await goBack(app);
  await selectSessionAction(app, 'Spot, note and players');
  await fillField(app, 'Note', 'Pitch 2, bring a light shirt');
  await captureState(app, 'organising/edit-session');
  await captureState(app, 'organising/edit-session-keyboard', { isKeyboardOpen: true });
  await goBack(app);
  await captureState(app, 'organising/edit-session-discard-sheet');
});

test('edit a locked session', async ({ seededApp: app }) => {
  await pressRow(app, 'Next up');
  await selectSessionAction(app, 'Reopen voting');
  await captureState(app, 'organising/reopen-sheet');
  await closeSheet(app);
  await selectSessionAction(app, 'Cancel session');
  await captureState(app, 'organising/cancel-sheet');
  await closeSheet(app);
  await selectSessionAction(app, 'Change time');
  await captureState(app, 'organising/change-time');
});

test('group', async ({ seededApp: app }) => {
  await pressRow(app, /Football.*Voting/);
  await pressButton(app, 'Group');
  await captureState(app, 'organising/group');
  await pressRow(app, 'Add a player by name');
  await captureState(app, 'organising/add-guest-sheet', { isKeyboardOpen: true });
  await closeSheet(app);
  await pressRow(app, 'Replace the link');
  await captureState(app, 'organising/replace-link-sheet');
  await closeSheet(app);
  await pressButton(app, 'Options for Kim');
  await captureState(app, 'organising/guest-menu');
  await pressButton(app, 'Answer for them');
  await captureState(app, 'organising/guest-votes-sheet');
  await closeSheet(app);
  await pressButton(app, 'Options for Sam');
  await pressButton(app, 'Make organiser');
  await captureState(app, 'organising/hand-over-sheet');
  await closeSheet(app);
  await pressButton(app, 'Options for Sam');
  await pressButton(app, 'Remove from session');
  await captureState(app, 'organising/remove-sheet');
  await closeSheet(app);
  await pressRow(app, 'Invite contacts');
  await captureState(app, 'organising/invite');
});

test('reminder and no contacts', async ({ openSession, organiser, session }) => {
  await createMember('Sam', session);
  const app = await openSession(organiser, session);
  await selectSessionAction(app, 'Remind');
  await captureState(app, 'organising/reminder-sheet');
  await pressButton(app, 'Send reminder');
  await captureState(app, 'organising/reminder-sheet-sent');
  await closeSheet(app);
  await pressButton(app, 'Group');
  await pressRow(app, 'Invite contacts');
  await captureState(app, 'organising/invite-empty');
});

test('contacts outage', async ({ seededApp: app }) => {
  const captureLoadingAndError = await startOutage(app, /^\/me\/contacts$/);
  await pressRow(app, /Football.*Voting/);
  await pressButton(app, 'Group');
  await pressRow(app, 'Invite contacts');
  await captureLoadingAndError('organising/invite');
});
