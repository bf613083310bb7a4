import { fillField, pressButton } from '../../../e2e/support/actions';
import { captureState } from '../capture';
import { DENIED_PERMISSIONS, test } from '../fixtures';
import { closeSheet, pressRow, selectOption } from '../navigation';
import { startOutage } from '../outage';

async function openPlanStep(app) {
  await pressButton(app, 'New session');
  await selectOption(app, 'Padel');
  await pressButton(app, 'Next');
}

test('create a session', async ({ emptyApp: app }) => {
  await pressButton(app, 'New session');
  await selectOption(app, 'Padel');
  await captureState(app, 'create/sport');
  await pressButton(app, 'Next');
  await app.getByRole('checkbox').nth(1).click();
  await app.getByRole('checkbox').nth(3).click();
  await pressRow(app, 'Length of');
  await captureState(app, 'create/duration-sheet');
  await closeSheet(app);
  await fillField(app, 'Spot', 'Kaisaniem');
  await captureState(app, 'create/spot-search', { isKeyboardOpen: true });
  await pressRow(app, 'Kaisaniemen puisto');
  await captureState(app, 'create/plan');
  await pressButton(app, 'Adjust the pin or name');
  await captureState(app, 'create/pin-sheet');
  await closeSheet(app);
  await pressButton(app, 'Create link');
  await pressButton(app, 'Done');
  await captureState(app, 'create/share');
});

test('incomplete plan and denied location', async ({ openApp, organiser }) => {
  const app = await openApp(organiser, DENIED_PERMISSIONS);
  await openPlanStep(app);
  await pressButton(app, 'Create link');
  await captureState(app, 'create/plan-invalid');
  await pressButton(app, 'Use my location');
  await captureState(app, 'create/location-denied');
});

test('spot search outage', async ({ emptyApp: app }) => {
  const captureLoadingAndError = await startOutage(app, /^\/places$/);
  await openPlanStep(app);
  await fillField(app, 'Spot', 'Kaisaniemi');
  await captureLoadingAndError('create/spot-search');
});
