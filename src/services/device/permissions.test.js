import { checkMultiple, requestMultiple, requestNotifications } from 'react-native-permissions';

import { setPlatform } from '../../../dev/jest/platform';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

it.each([
  ['calendar', 'ios', 'ios.permission.CALENDARS_WRITE_ONLY'],
  ['calendar', 'android', 'android.permission.READ_CALENDAR'],
  ['camera', 'ios', 'ios.permission.CAMERA'],
  ['camera', 'android', 'android.permission.CAMERA'],
  ['location', 'ios', 'ios.permission.LOCATION_WHEN_IN_USE'],
  ['microphone', 'ios', 'ios.permission.MICROPHONE'],
  ['microphone', 'android', 'android.permission.RECORD_AUDIO'],
])('requests %s on %s as %s', async (name, os, expectedPermission) => {
  setPlatform(os);

  await permissions.requestPermission(name);

  expect(requestMultiple).toHaveBeenCalledWith([expectedPermission]);
});

describe.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('the status %s resolves to %s', (status, expectedResult) => {
  it('in a check', async () => {
    checkMultiple.mockResolvedValueOnce({ 'ios.permission.CAMERA': status });

    expect(await permissions.checkPermission('camera')).toBe(expectedResult);
  });

  it('in a request', async () => {
    requestMultiple.mockResolvedValueOnce({ 'ios.permission.CAMERA': status });

    expect(await permissions.requestPermission('camera')).toBe(expectedResult);
  });

  it('in a request for notifications', async () => {
    requestNotifications.mockResolvedValueOnce({ status, settings: {} });

    expect(await permissions.requestPermission('notifications')).toBe(expectedResult);
  });
});

it('accepts approximate location on Android', async () => {
  setPlatform('android');
  requestMultiple.mockResolvedValueOnce({
    'android.permission.ACCESS_COARSE_LOCATION': 'granted',
    'android.permission.ACCESS_FINE_LOCATION': 'blocked',
  });

  expect(await permissions.requestPermission('location')).toBe(true);
});
