import { Linking } from 'react-native';

import { setPlatform } from '../../../dev/jest/platform';
import { links } from './links';

const SPOT = { lat: 60.17, lon: 24.94 };

it('passes the URL of an incoming link to the listener', () => {
  const listener = jest.fn();
  links.addUrlListener(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: 'thirdhalf://s/ABCD2345' });

  expect(listener).toHaveBeenCalledWith('thirdhalf://s/ABCD2345');
});

it.each([
  ['ios', 'https://maps.apple.com/?daddr=60.17,24.94'],
  ['android', 'geo:60.17,24.94?q=60.17,24.94'],
])('opens directions on %s as %s', async (os, expectedUrl) => {
  setPlatform(os);
  Linking.openURL.mockResolvedValueOnce();

  await links.openDirections(SPOT);

  expect(Linking.openURL.mock.calls).toEqual([[expectedUrl]]);
});

it('opens directions in the browser if Android has no maps app', async () => {
  setPlatform('android');
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await links.openDirections(SPOT);

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'https://www.google.com/maps/dir/?api=1&destination=60.17,24.94',
  );
});
