import { presentEventCreatingDialog } from 'react-native-add-calendar-event';

import { calendar } from './calendar';

jest.mock('react-native-add-calendar-event');

const EVENT = { title: 'Padel', start: '2027-07-08T17:00:00Z', end: '2027-07-08T20:30:00Z' };

it('passes times with milliseconds', async () => {
  presentEventCreatingDialog.mockResolvedValue({ action: 'SAVED' });

  await calendar.addEvent(EVENT);

  expect(presentEventCreatingDialog).toHaveBeenCalledWith({
    title: 'Padel',
    startDate: '2027-07-08T17:00:00.000Z',
    endDate: '2027-07-08T20:30:00.000Z',
  });
});

it.each([
  ['SAVED', true],
  ['CANCELED', false],
])('resolves the action %s to %s', async (action, expectedResult) => {
  presentEventCreatingDialog.mockResolvedValue({ action });

  expect(await calendar.addEvent(EVENT)).toBe(expectedResult);
});
