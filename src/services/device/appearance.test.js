import { Appearance } from 'react-native';

import { appearance } from './appearance';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('passes %s to React Native as %s', (scheme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setColorScheme(scheme);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
