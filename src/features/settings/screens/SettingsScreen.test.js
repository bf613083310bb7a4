import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/jest/renderApp';

async function openSettingsRow(name, responses) {
  const { services } = await renderApp({ responses });
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));
  fireEvent.press(await screen.findByText(name));
  return services;
}

it('shares the export as a JSON file', async () => {
  const { share } = await openSettingsRow('Export my data', { 'GET /me/export': { records: {} } });

  await waitFor(() =>
    expect(share.shareFile).toHaveBeenCalledWith({
      fileName: 'third-half-data.json',
      mimeType: 'application/json',
      text: '{\n  "records": {}\n}',
    }),
  );
});

it("opens the privacy policy on the app's server", async () => {
  const { links } = await openSettingsRow('Privacy policy');

  expect(links.openUrl).toHaveBeenCalledWith('http://localhost/privacy');
});

it('asks before it signs out', async () => {
  const { secureStorage } = await openSettingsRow('Sign out');

  await screen.findByText('Sign out of this phone?');

  expect(secureStorage.deleteToken).not.toHaveBeenCalled();
});

describe('deleting the account', () => {
  const typeText = text =>
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
  const getDeleteButton = () => screen.getByRole('button', { name: 'Delete my account' });

  it('is disabled until DELETE is typed in full', async () => {
    await openSettingsRow('Delete account');

    typeText('DELET');

    expect(getDeleteButton()).toBeDisabled();
  });

  it('keeps the user signed in when the request fails', async () => {
    const { secureStorage } = await openSettingsRow('Delete account');
    typeText('DELETE ');

    fireEvent.press(getDeleteButton());

    await screen.findByText('Check your connection and try again.');
    expect(secureStorage.deleteToken).not.toHaveBeenCalled();
  });
});

it('applies the chosen appearance to native dialogs', async () => {
  const { appearance } = await openSettingsRow('Dark');

  expect(appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});
