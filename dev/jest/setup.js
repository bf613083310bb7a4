jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => require('./FakeModal'));
jest.mock('socket.io-client', () => ({ io: jest.fn(require('./fakeSocket').createFakeSocket) }));

require('react-native-reanimated').setUpTests();
