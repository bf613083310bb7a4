import Geolocation from '@react-native-community/geolocation';

import { location } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

it('resolves to the coordinates', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 60.17, longitude: 24.94 } }),
  );

  expect(await location.getCurrentPosition()).toEqual({ lat: 60.17, lon: 24.94 });
});

it('converts a position error to an Error', async () => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError) =>
    onError({ code: 3, message: 'Location request timed out' }),
  );

  await expect(location.getCurrentPosition()).rejects.toThrow('Location request timed out');
});
