import { fillField, getButton, getHeading, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

async function openPlanStep(app) {
  await pressButton(app, 'New session');
  await app.getByRole('radio', { name: 'Padel' }).click();
  await pressButton(app, 'Next');
  return app;
}

const pickSuggestedTime = (app, index) => app.getByRole('checkbox').nth(index).click();

async function pickSpot(app) {
  await fillField(app, 'Spot', 'kaisaniemen tenniskentat');
  await pressButton(app, /Kaisaniemen tenniskentät/);
}

test('acceptance 2: creating a session opens the share sheet', async ({ openApp, organiser }) => {
  const app = await openPlanStep(await openApp(organiser));
  await pickSuggestedTime(app, 0);
  await pickSuggestedTime(app, 1);
  await pickSpot(app);

  await pressButton(app, 'Create link');

  await expect(app.getByRole('dialog', { name: 'Share sheet' })).toContainText(
    /http:\S+\/s\/[A-Z2-9]{8}/,
  );
  await pressButton(app, 'Done');
  await pressButton(app, 'Back');
  await expect(getButton(app, /Padel.*Voting.*2 times offered/)).toBeVisible();
});

test('acceptance 5: a past slot blocks creation', async ({ openApp, organiser }) => {
  const app = await openPlanStep(await openApp(organiser));
  await pickSpot(app);

  await pressButton(app, 'Other time');
  await app.getByLabel('Date and time').fill('2020-07-08T19:00');
  await pressButton(app, 'Use this time');

  await expect(app.getByText('That time has already passed.')).toBeVisible();
  await expect(getButton(app, 'Create link')).toBeDisabled();
});

test('a missing time and spot are named', async ({ openApp, organiser }) => {
  const app = await openPlanStep(await openApp(organiser));

  await pressButton(app, 'Create link');

  await expect(app.getByRole('alert')).toHaveText([
    'Pick at least one time.',
    'Choose a spot from the search, or use your location.',
  ]);
});

test('a spot outside the dataset comes from the location', async ({ openApp, organiser }) => {
  const app = await openPlanStep(await openApp(organiser));
  await pickSuggestedTime(app, 0);

  await pressButton(app, 'Use my location');
  await fillField(app, 'Spot name', 'Our back yard');
  await pressButton(app, 'Use this spot');
  await pressButton(app, 'Create link');

  await expect(app.getByRole('dialog', { name: 'Share sheet' })).toContainText(
    'Padel at Our back yard',
  );
});

test('a denied location offers Settings', async ({ openApp, organiser }) => {
  const app = await openPlanStep(
    await openApp(organiser, { deviceState: { deniedPermissions: ['location'] } }),
  );

  await pressButton(app, 'Use my location');

  await expect(getHeading(app, 'Location is off')).toBeVisible();
  await expect(getButton(app, 'Open Settings')).toBeVisible();
});

test('going back a step keeps the chosen times', async ({ openApp, organiser }) => {
  const app = await openPlanStep(await openApp(organiser));
  await pickSuggestedTime(app, 0);

  await pressButton(app, 'Back');
  await pressButton(app, 'Next');

  await expect(getButton(app, /^Remove/)).toHaveCount(1);
});
