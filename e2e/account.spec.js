import { fillField, getButton, getHeading, pressButton, registerAccount } from './support/actions';
import { callApi, PASSWORD } from './support/api';
import { expect, test } from './support/fixtures';

async function signIn(app, email, password) {
  await fillField(app, 'Email', email);
  await fillField(app, 'Password', password);
  await pressButton(app, 'Sign in');
}

test('acceptance 1: a new account starts on an empty Home', async ({ openApp }) => {
  const app = await openApp(null);

  await registerAccount(app, 'Ana');

  await expect(app.getByText('No sessions yet. Propose one.')).toBeVisible();
  await expect(getButton(app, 'New session')).toBeVisible();
});

test('a wrong password is explained', async ({ openApp, organiser }) => {
  const app = await openApp(null);

  await signIn(app, organiser.email, 'not the password');

  await expect(app.getByText("That email and password don't match.")).toBeVisible();
});

test('a sign-in survives a restart', async ({ openApp, organiser }) => {
  const app = await openApp(null);
  await signIn(app, ` ${organiser.email.toUpperCase()} `, PASSWORD);
  await getHeading(app, 'No sessions yet').waitFor();

  await app.reload();

  await expect(getHeading(app, 'Hi, Léa')).toBeVisible();
});

test('a refused token returns to sign-in', async ({ openApp, organiser }) => {
  await callApi(organiser, 'POST /auth/logout');

  const app = await openApp(organiser);

  await expect(getButton(app, 'Sign in')).toBeVisible();
});
