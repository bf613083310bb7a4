import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/jest/renderApp';

const pressButton = name => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function renderWelcome() {
  const { services, socket } = await renderApp({
    responses: { 'POST /auth/nonce': { nonce: 'nonce-1' }, 'POST /auth/password-reset/code': '' },
  });
  await act(async () => socket.receiveEvent('connect_error', new Error('invalid_token')));
  return services;
}

async function requestResetCode() {
  await renderWelcome();
  fireEvent.changeText(screen.getByLabelText('Email'), 'lea@example.com');
  await pressButton('Forgot password?');
  await pressButton('Send code');
  await screen.findByText('Check your email');
}

describe('provider sign-in', () => {
  it("gives the provider the server's nonce", async () => {
    const { identity } = await renderWelcome();

    await pressButton('Continue with Apple');

    expect(identity.signIn).toHaveBeenCalledWith('apple', { nonce: 'nonce-1' });
  });

  it('shows no error after a cancellation', async () => {
    const { identity } = await renderWelcome();
    identity.signIn.mockResolvedValue(null);

    await pressButton('Continue with Google');
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('explains a network failure', async () => {
    await renderWelcome();

    await pressButton('Continue with Google');

    expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  it('offers a new code after 30 seconds', async () => {
    await requestResetCode();
    expect(screen.queryByText('Send a new code')).not.toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(30000));

    expect(screen.getByText('Send a new code')).toBeOnTheScreen();
  });

  it('asks for the missing digits of a short code', async () => {
    await requestResetCode();
    fireEvent.changeText(screen.getByLabelText('Code'), '123');

    await pressButton('Save and sign in');

    expect(await screen.findByText('Enter the 6 digits from the email.')).toBeOnTheScreen();
  });
});
