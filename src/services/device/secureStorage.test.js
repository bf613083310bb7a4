import { NativeModules } from 'react-native';

// The library's JavaScript runs. Only its native module is a fake.
const entriesByService = new Map();
NativeModules.RNKeychainManager = {
  getGenericPasswordForOptions: async ({ service }) => entriesByService.get(service) ?? false,
  setGenericPasswordForOptions: async ({ service }, username, password) =>
    entriesByService.set(service, { username, password }),
  resetGenericPasswordForOptions: async ({ service }) => entriesByService.delete(service),
};

const { secureStorage } = require('./secureStorage');

it('reads the stored token', async () => {
  await secureStorage.setToken('token-1');

  expect(await secureStorage.getToken()).toBe('token-1');
});

it('reads null after the token is deleted', async () => {
  await secureStorage.setToken('token-1');

  await secureStorage.deleteToken();

  expect(await secureStorage.getToken()).toBeNull();
});
