import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const KEYCHAIN_SERVICE = 'app.thirdhalf.token';

export const secureStorage = {
  async getToken() {
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials ? credentials.password : null;
  },

  setToken: token =>
    setGenericPassword('token', token, {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),

  deleteToken: () => resetGenericPassword({ service: KEYCHAIN_SERVICE }),
};
