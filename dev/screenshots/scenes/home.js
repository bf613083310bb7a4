import { fillField, pressButton } from '../../../e2e/support/actions';
import { captureState } from '../capture';
import { test } from '../fixtures';
import { selectOption } from '../navigation';
import { startOutage } from '../outage';

test('home', async ({ seededApp: app }) => {
  await selectOption(app, 'Upcoming');
  await captureState(app, 'home/upcoming');
  await selectOption(app, 'Past');
  await app.context().setOffline(true);
  await captureState(app, 'home/past-offline');
});

test('empty home and join by code', async ({ emptyApp: app }) => {
  await captureState(app, 'home/empty');
  await pressButton(app, 'I have a code');
  await fillField(app, 'Code or link', 'ABCD 2345');
  await app.keyboard.press('Enter');
  await captureState(app, 'home/join-code-unknown', { isKeyboardOpen: true });
});

test('home outage', async ({ seededApp: app }) => {
  const captureLoadingAndError = await startOutage(app, /^\/sessions$/);
  await captureLoadingAndError('home/list');
});

test('render error', async ({ emptyApp: app }) => {
  await app.route(/sessions\?period/, route => route.fulfill({ json: { items: [{ id: '1' }] } }));
  await app.reload();
  await app.getByText('Something went wrong').waitFor();
  await captureState(app, 'home/render-error');
});
