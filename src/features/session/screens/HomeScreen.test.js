import { act, screen } from '@testing-library/react-native';

import { emitAppState } from '../../../../dev/jest/platform';
import { renderApp } from '../../../../dev/jest/renderApp';

const SESSION_SUMMARY = {
  id: 'session-1',
  sport: 'Football',
  spotName: 'North Park',
  status: 'voting',
  futureSlotCount: 2,
  playerCount: 9,
  playerAvatars: ['L', 'S', 'N', 'T'].map((initial, colorIndex) => ({ initial, colorIndex })),
};
const SESSION_PAGE = { items: [SESSION_SUMMARY], nextCursor: null };

it('shows a session that was added while the app was in the background', async () => {
  const responses = {};
  await renderApp({ responses });
  await screen.findByText('No sessions yet. Propose one.');
  act(() => emitAppState('background'));
  responses['GET /sessions'] = SESSION_PAGE;

  act(() => emitAppState('active'));

  expect(await screen.findByText('North Park · 2 times offered')).toBeOnTheScreen();
});

it('counts the players whose avatars do not fit', async () => {
  await renderApp({ responses: { 'GET /sessions': SESSION_PAGE } });

  expect(await screen.findByText('+6', { includeHiddenElements: true })).toBeOnTheScreen();
});
