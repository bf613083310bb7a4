import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/jest/renderApp';

const findSwitch = name => screen.findByRole('switch', { name });

async function renderSettings(mutedKinds) {
  await renderApp({
    responses: { 'GET /me/notification-settings': { mutedKinds, isEmailEnabled: true } },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Notifications' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Notification settings' }));
}

it('shows a muted kind as off', async () => {
  await renderSettings(['message']);

  expect(await findSwitch('Messages')).not.toBeChecked();
});

it('restores a switch whose change could not be saved', async () => {
  await renderSettings([]);

  fireEvent.press(await findSwitch('Reminders'));

  await screen.findByText('Check your connection and try again.');
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Reminders' })).toBeChecked());
});
