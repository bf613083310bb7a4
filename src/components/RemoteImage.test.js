import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image, Text } from 'react-native';

import { OfflineContext } from '../services/connectivity';
import { RemoteImage } from './RemoteImage';

const EXPIRED_URL = 'http://localhost/media/1?expires=1000';
const VALID_URL = 'http://localhost/media/1?expires=3000';
const RENEWED_URL = 'http://localhost/media/1?expires=4000';

function QueriedImage({ cachedUrl }) {
  const { data: url } = useQuery({
    queryKey: ['url'],
    queryFn: async () => RENEWED_URL,
    initialData: cachedUrl,
    staleTime: Infinity,
  });
  return <RemoteImage url={url} fallback={<Text>Unavailable</Text>} />;
}

const getImage = () => screen.UNSAFE_getByType(Image);
const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderFailedImage(cachedUrl) {
  jest.useFakeTimers({ now: 2000 * 1000 });
  render(
    <QueryClientProvider client={new QueryClient()}>
      <QueriedImage cachedUrl={cachedUrl} />
    </QueryClientProvider>,
  );
  fireEvent(getImage(), 'error');
  await advanceTime(10);
}

it('replaces an expired URL through a refetch', async () => {
  await renderFailedImage(EXPIRED_URL);

  expect(getImage().props.source.uri).toBe(RENEWED_URL);
});

it('does not refetch when a valid URL fails', async () => {
  await renderFailedImage(VALID_URL);

  expect(getImage().props.source.uri).toBe(VALID_URL);
});

it('shows the fallback after a failure', async () => {
  await renderFailedImage(VALID_URL);

  expect(screen.getByText('Unavailable')).toBeOnTheScreen();
});

it('removes the fallback once a retry has loaded', async () => {
  await renderFailedImage(VALID_URL);
  await advanceTime(2000);

  fireEvent(getImage(), 'load');

  expect(screen.queryByText('Unavailable')).toBeNull();
});

it('uses the URL that loaded earlier while offline', () => {
  const queryClient = new QueryClient();
  const buildImage = (url, isOffline) => (
    <QueryClientProvider client={queryClient}>
      <OfflineContext value={isOffline}>
        <RemoteImage url={url} />
      </OfflineContext>
    </QueryClientProvider>
  );
  render(buildImage(VALID_URL, false));
  fireEvent(getImage(), 'load');

  screen.rerender(buildImage(RENEWED_URL, true));

  expect(getImage().props.source.uri).toBe(VALID_URL);
});
