import { act, fireEvent, screen } from '@testing-library/react-native';

import { VIDEO_FILE } from '../../../../dev/jest/fakeServices';
import { renderApp } from '../../../../dev/jest/renderApp';
import { advanceTime } from '../../../../dev/jest/renderChat';
import { apiClient } from '../../../api/client';
import { HomeScreen } from '../../session/screens/HomeScreen';

const MEMORIES_ROUTE = 'GET /sessions/session-1/memories';
const SAM = { id: 'user-2', displayName: 'Sam', avatar: { initial: 'S', colorIndex: 1 } };
const MEMORY = {
  id: 'memory-1',
  sessionId: 'session-1',
  author: SAM,
  media: { type: 'photo', url: 'http://localhost/1', thumbnailUrl: 'http://localhost/2' },
  likeCount: 1,
  isLiked: false,
  commentCount: 0,
  createdAt: '2027-01-10T11:50:00Z',
};
const RESPONSES = {
  'GET /sessions/session-1': { id: 'session-1', sport: 'Padel', slots: [] },
  [MEMORIES_ROUTE]: { items: [MEMORY], nextCursor: null },
  'GET /memories/memory-1/likes': { items: [SAM], nextCursor: null },
  'GET /memories/memory-1/comments': { items: [], nextCursor: null },
};

async function pressButton(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(1000);
}

async function renderMemories(responses) {
  const app = await renderApp({ responses: { ...RESPONSES, ...responses } });
  const { navigation } = screen.UNSAFE_getByType(HomeScreen).props;
  act(() => navigation.navigate('Memories', { sessionId: 'session-1' }));
  await screen.findByLabelText('Add a memory');
  await advanceTime(5000);
  return app;
}

async function renderViewer() {
  await renderMemories();
  await pressButton('Photo by Sam, 1 like, 0 comments');
}

async function typeComment(text) {
  await pressButton('0 comments');
  fireEvent.changeText(screen.getByLabelText('Comment'), text);
}

it('says when the memories cannot be loaded', async () => {
  await renderMemories({ [MEMORIES_ROUTE]: undefined });

  expect(screen.getByText("We couldn't load the memories")).toBeOnTheScreen();
});

it('names the duration limit when a longer video is picked', async () => {
  const { services } = await renderMemories();
  services.mediaPicker.pickMedia.mockResolvedValue({ ...VIDEO_FILE, durationSec: 90 });

  await pressButton('Add a memory');
  await pressButton('Choose from library');

  expect(await screen.findByText(/Videos can be up to 60 seconds/)).toBeOnTheScreen();
});

it('counts a like before the server confirms it', async () => {
  await renderViewer();
  jest.spyOn(apiClient, 'put').mockReturnValueOnce(new Promise(() => {}));

  await pressButton('Like');

  expect(screen.getByText('2 likes')).toBeOnTheScreen();
});

it('restores the count when a like fails', async () => {
  await renderViewer();

  await pressButton('Like');

  expect(screen.getByText('1 like')).toBeOnTheScreen();
  expect(screen.getByText('Check your connection and try again.')).toBeOnTheScreen();
});

it("offers to report another member's memory, not to delete it", async () => {
  await renderViewer();

  await pressButton('Options for this memory');

  expect(screen.getByText('Report memory')).toBeOnTheScreen();
  expect(screen.queryByText('Delete memory')).toBeNull();
});

it('says by how much a comment is too long', async () => {
  await renderViewer();

  await typeComment('🎾'.repeat(503));

  expect(screen.getByText(/Yours is 3 over/)).toBeOnTheScreen();
});

it('asks before it discards a typed comment', async () => {
  await renderViewer();
  await typeComment('Nice');

  await pressButton('Close comments');

  expect(screen.getByText('Discard your comment?')).toBeOnTheScreen();
});
