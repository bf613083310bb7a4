import { getButton, getHeading, pressButton } from './support/actions';
import { createFinalisedSession, SLOT_YEAR } from './support/api';
import { expect, test as baseTest } from './support/fixtures';

const test = baseTest.extend({
  async openTicket({ openSession, organiser }, provide) {
    await provide(async options => {
      const app = await openSession(organiser, await createFinalisedSession(organiser), options);
      await pressButton(app, 'View ticket');
      return app;
    });
  },
});

async function addToCalendar(app) {
  await pressButton(app, 'Add to calendar');
  await pressButton(app, 'Save');
  await app.getByText('Added to your calendar').waitFor();
}

test('acceptance 8: one calendar event covers both acts', async ({ openTicket }) => {
  const app = await openTicket();

  await addToCalendar(app);

  const events = await app.evaluate(() =>
    JSON.parse(localStorage.getItem('device.calendarEvents')),
  );
  expect(events).toMatchObject([
    {
      start: `${SLOT_YEAR}-07-08T16:00:00Z`,
      end: `${SLOT_YEAR}-07-08T19:30:00Z`,
      notes: expect.stringMatching(/^Act 1: Padel.*\nAct 2: /),
    },
  ]);
});

test('a second "Add to calendar" asks first', async ({ openTicket }) => {
  const app = await openTicket();
  await addToCalendar(app);

  await pressButton(app, 'Add to calendar');

  await expect(getHeading(app, 'Already in your calendar')).toBeVisible();
});

test('a denied calendar permission offers Settings', async ({ openTicket }) => {
  const app = await openTicket({ deviceState: { deniedPermissions: ['calendar'] } });

  await pressButton(app, 'Add to calendar');

  await expect(getButton(app, 'Open Settings')).toBeVisible();
});

test('the ticket is shared as an image', async ({ openTicket }) => {
  const app = await openTicket();

  await pressButton(app, 'Share');

  await expect(app.getByAltText('Shared image')).toHaveAttribute('src', /^data:image\/png/);
});
