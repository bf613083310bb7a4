import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../dev/jest/renderApp';
import { advanceTime } from '../../dev/jest/renderChat';
import { apiClient } from '../api/client';

describe('while the server cannot deliver events', () => {
  beforeEach(async () => {
    const { socket } = await renderApp();
    act(() => socket.receiveEvent('connect_error', new Error('events_unavailable')));
  });

  it('shows no offline banner', () => {
    expect(screen.queryByText(/You're offline/)).not.toBeOnTheScreen();
  });

  it('polls the data on screen', async () => {
    const getRequest = jest.spyOn(apiClient, 'get');

    await advanceTime(10000);

    expect(getRequest.mock.calls.map(([url]) => url)).toContain('/sessions');
  });
});
