import { fillField, pressButton } from '../../../e2e/support/actions';
import { generateEmail, PASSWORD } from '../../../e2e/support/api';
import { captureState } from '../capture';
import { test } from '../fixtures';
import { pressRow } from '../navigation';
import { startOutage } from '../outage';

test('welcome and password reset', async ({ openApp }) => {
  const app = await openApp(null);
  await captureState(app, 'account/welcome');
  await fillField(app, 'Email', 'lea@');
  await pressButton(app, 'Sign in');
  await captureState(app, 'account/welcome-invalid', { isKeyboardOpen: true });
  await pressButton(app, 'Forgot password?');
  await captureState(app, 'account/reset-email');
  await fillField(app, 'Email', generateEmail());
  await pressButton(app, 'Send code');
  await fillField(app, 'Code', '482');
  await captureState(app, 'account/reset-code');
});

test('profile setup', async ({ openApp }) => {
  const app = await openApp(null);
  await pressButton(app, 'Create an account');
  await fillField(app, 'Email', generateEmail());
  await fillField(app, 'Password', PASSWORD);
  await pressButton(app, 'Create account');
  await fillField(app, 'Your name', 'Alex');
  await captureState(app, 'account/setup');
  await captureState(app, 'account/setup-keyboard', { isKeyboardOpen: true });
  await pressRow(app, 'Add a photo');
  await captureState(app, 'account/setup-photo-sheet');
});

test('account outage', async ({ emptyApp: app }) => {
  const captureLoadingAndError = await startOutage(app, /^\/me$/);
  await captureLoadingAndError('account/launch');
});
