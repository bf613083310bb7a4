import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { renderApp } from '../../../../dev/jest/renderApp';
import { HomeScreen } from './HomeScreen';

const SESSION_ROUTE = 'GET /sessions/session-1';
const SESSION = {
  id: 'session-1',
  revision: 1,
  sport: 'Padel',
  status: 'voting',
  spotName: 'North Park',
  organiserName: 'Sam',
  viewerParticipantId: 'participant-1',
  participants: [
    { id: 'participant-1', displayName: 'Léa', role: 'member', attendance: 'unanswered' },
  ],
  slots: [],
  lockedSlotId: null,
  restaurantOptions: [],
};

it('refetches the session on a pull', async () => {
  const responses = { [SESSION_ROUTE]: SESSION };
  await renderApp({ responses });
  const { navigation } = screen.UNSAFE_getByType(HomeScreen).props;
  act(() => navigation.navigate('Session', { sessionId: 'session-1' }));
  await screen.findByText('North Park');
  responses[SESSION_ROUTE] = { ...SESSION, revision: 2, note: 'Court 3' };

  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

  expect(await screen.findByText('Court 3')).toBeOnTheScreen();
});
