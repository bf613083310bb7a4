const TOKEN_KEY = 'keychain.token';

export const storage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const secureStorage = {
  getToken: () => storage.getItem(TOKEN_KEY),
  setToken: token => storage.setItem(TOKEN_KEY, token),
  deleteToken: () => storage.removeItem(TOKEN_KEY),
};
