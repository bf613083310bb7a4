import { render, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { io } from 'socket.io-client';

import App from '../../App';
import { apiClient } from '../../src/api/client';
import { createFakeServices } from './fakeServices';

const ACCOUNT = {
  id: 'user-1',
  email: 'lea@example.com',
  displayName: 'Léa',
  avatar: { initial: 'L', colorIndex: 0 },
  weeklyGoal: 3,
  termsAccepted: true,
};

const DEFAULT_RESPONSES = {
  'GET /me': ACCOUNT,
  'GET /sessions': { items: [], nextCursor: null },
};

/**
 * Renders the app on Home. `responses` maps a route such as `GET /me` to its response body;
 * any other route fails with a network error.
 */
export async function renderApp({ responses, services: serviceOverrides } = {}) {
  apiClient.defaults.adapter = async config => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const data = { ...DEFAULT_RESPONSES, ...responses }[route];
    if (data === undefined) {
      throw new AxiosError(`responses has no entry for ${route}`, AxiosError.ERR_NETWORK, config);
    }
    return { status: 200, data, config };
  };
  const services = { ...createFakeServices({ userId: ACCOUNT.id }), ...serviceOverrides };
  render(<App apiBaseUrl="http://localhost" services={services} />);
  await screen.findByText('Hi, Léa');
  return { services, socket: io.mock.results.at(-1).value };
}
