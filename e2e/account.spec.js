import { fillField, getButton, getHeading, pressButton, registerAccount } from './support/actions';
import { callApi, generateEmail, PASSWORD } from './support/api';
import { expect, test } from './support/fixtures';

async function signIn(app, email, password) {
  await fillField(app, 'Email', email);
  await fillField(app, 'Password', password);
  await pressButton(app, 'Sign in');
}

async function enterEmailedCode(app, email) {
  const listMessages = () => callApi(null, `GET /dev/mailbox/${email}`);
  await expect.poll(listMessages).toHaveLength(1);
  const [{ code }] = await listMessages();
  await fillField(app, 'Code', `${code.slice(0, 3)} ${code.slice(3)}`);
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

for (const providerName of ['Apple', 'Google']) {
  test(`a first sign-in with ${providerName} leads to profile setup`, async ({ openApp }) => {
    const app = await openApp(null);

    await pressButton(app, `Continue with ${providerName}`);
    await fillField(app, 'Account email', generateEmail());
    await pressButton(app, 'Continue');

    await expect(getButton(app, "Let's play")).toBeVisible();
  });
}

test('a password reset signs in', async ({ openApp, organiser }) => {
  const app = await openApp(null);
  await fillField(app, 'Email', organiser.email);
  await pressButton(app, 'Forgot password?');
  await pressButton(app, 'Send code');

  await enterEmailedCode(app, organiser.email);
  await fillField(app, 'New password', 'another password');
  await pressButton(app, 'Save and sign in');

  await expect(getHeading(app, 'Hi, Léa')).toBeVisible();
});

test('an emailed code confirms the address', async ({ openApp, organiser }) => {
  const app = await openApp(organiser);
  await pressButton(app, 'Notifications');
  await pressButton(app, 'Confirm my email');

  await enterEmailedCode(app, organiser.email);
  await pressButton(app, 'Confirm email');

  await expect(getHeading(app, 'Email confirmed')).toBeVisible();
});
