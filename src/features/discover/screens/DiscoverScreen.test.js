import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/jest/renderApp';
import { apiClient } from '../../../api/client';

const EMPTY_PAGE = { items: [], nextCursor: null };

async function openDiscover({ responses = { 'GET /discover': EMPTY_PAGE }, isGranted } = {}) {
  const permissions = {
    checkPermission: async () => false,
    requestPermission: jest.fn(async () => isGranted),
  };
  await renderApp({ responses, services: { permissions } });
  fireEvent.press(screen.getByRole('tab', { name: 'Discover' }));
  return permissions;
}

async function requestLocation() {
  await screen.findByText('No public sessions nearby.');
  fireEvent.press(screen.getByRole('button', { name: /Use my location/ }));
}

it('lists by date without prompting for the location', async () => {
  const permissions = await openDiscover();

  await screen.findByText('Public sessions, soonest first');

  expect(permissions.requestPermission).not.toHaveBeenCalledWith('location');
});

it('sends a position rounded to about 100 m once the permission is granted', async () => {
  await openDiscover({ isGranted: true });
  const getSpy = jest.spyOn(apiClient, 'get');

  await requestLocation();

  const params = expect.objectContaining({ lat: '48.857', lon: '2.352' });
  await waitFor(() => expect(getSpy).toHaveBeenCalledWith('/discover', { params }));
});

it('offers the system settings when the permission is denied', async () => {
  await openDiscover({ isGranted: false });

  await requestLocation();

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('clears a filter that matches nothing', async () => {
  await openDiscover();
  fireEvent.press(await screen.findByRole('radio', { name: 'Golf' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Show all sessions' }));

  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

it('offers a retry when the list cannot be loaded', async () => {
  await openDiscover({ responses: {} });

  await screen.findByText("We couldn't load the sessions", {}, { timeout: 10000 });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});
