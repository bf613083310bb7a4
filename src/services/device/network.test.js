import NetInfo from '@react-native-community/netinfo';

import { emitAppState } from '../../../dev/jest/platform';
import { network } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const emitState = state => NetInfo.addEventListener.mock.lastCall[0](state);

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  network.addListener(listener);

  emitState({ isConnected, isInternetReachable: false });

  expect(listener.mock.calls).toEqual([[expectedIsOnline]]);
});

it('does not report a change of the connection type', () => {
  const listener = jest.fn();
  network.addListener(listener);

  emitState({ isConnected: true, type: 'wifi' });
  emitState({ isConnected: true, type: 'cellular' });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('refreshes the state when the app returns to the foreground', () => {
  network.addListener(jest.fn());

  emitAppState('background');
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
