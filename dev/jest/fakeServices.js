export function createMemoryStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async key => items.delete(key),
  };
}

/** The services of a device on which `userId` is signed in. */
export function createFakeServices({ userId }) {
  return {
    calendar: { addEvent: jest.fn(async () => true) },
    clipboard: { copyText: jest.fn() },
    haptics: { playTick: jest.fn() },
    links: { getInitialUrl: async () => null, addUrlListener: () => () => {} },
    locale: { uses24HourClock: () => true },
    location: { getCurrentPosition: async () => ({ lat: 48.8566, lon: 2.3522 }) },
    permissions: {
      checkPermission: async () => true,
      requestPermission: jest.fn(async () => true),
    },
    secureStorage: { getToken: async () => 'token', setToken: jest.fn(), deleteToken: jest.fn() },
    share: { shareText: jest.fn(async () => {}), shareImage: jest.fn(async () => {}) },
    storage: createMemoryStorage({
      'persist:state': JSON.stringify({ auth: JSON.stringify({ userId }) }),
    }),

    DateTimePicker: () => null,
    MapView: () => null,
  };
}
