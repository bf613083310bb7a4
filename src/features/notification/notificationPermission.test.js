import { act } from '@testing-library/react-native';

import { renderApp } from '../../../dev/jest/renderApp';

const SUMMARY = {
  id: 'session-1',
  revision: 1,
  status: 'voting',
  sport: 'Padel',
  spotName: 'Riverside Club',
  attendance: 'unanswered',
  isOrganiser: false,
  hasVoted: false,
  lockedSlot: null,
  futureSlotCount: 2,
  playerCount: 2,
  playerAvatars: [],
};

async function renderHome(summaryOverrides) {
  const page = { items: [{ ...SUMMARY, ...summaryOverrides }], nextCursor: null };
  const { services } = await renderApp({ responses: { 'GET /sessions': page } });
  await act(() => jest.advanceTimersByTimeAsync(100));
  return {
    requestPermission: services.permissions.requestPermission,
    openScreen: data => act(async () => services.push.openNotification(data)),
  };
}

it('does not prompt at launch', async () => {
  const { requestPermission } = await renderHome({ hasVoted: true });

  expect(requestPermission).not.toHaveBeenCalled();
});

it('does not prompt in a session before the first vote', async () => {
  const { requestPermission, openScreen } = await renderHome();

  await openScreen({ sessionId: 'session-1' });

  expect(requestPermission).not.toHaveBeenCalled();
});

it.each(['hasVoted', 'isOrganiser'])('prompts once in a session with %s', async fieldName => {
  const { requestPermission, openScreen } = await renderHome({ [fieldName]: true });

  await openScreen({ sessionId: 'session-1' });
  await openScreen({});
  await openScreen({ sessionId: 'session-1' });

  expect(requestPermission.mock.calls).toEqual([['notifications']]);
});
