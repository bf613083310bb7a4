import { fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../App';
import { createFakeServices } from '../../dev/jest/fakeServices';

async function renderAppThatFailsOnce() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices({ userId: null });
  jest.spyOn(services.links, 'addUrlListener').mockImplementationOnce(() => {
    throw new Error('addUrlListener failed');
  });
  render(<App apiBaseUrl="http://localhost" services={services} />);
  await screen.findByText('Something went wrong');
  return services;
}

it('hides the launch screen if the first render fails', async () => {
  const services = await renderAppThatFailsOnce();

  expect(services.launchScreen.hide).toHaveBeenCalledTimes(1);
});

it('restarts the app from the error screen', async () => {
  await renderAppThatFailsOnce();

  fireEvent.press(screen.getByText('Restart Third Half'));

  expect(await screen.findByText('Create an account')).toBeOnTheScreen();
});
