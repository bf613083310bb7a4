import { formatAge } from './formatAge';

it.each([
  ['2027-01-10T12:02:00', 'Just now'],
  ['2027-01-10T11:01:00', '59 min ago'],
  ['2027-01-09T12:30:00', '23 h ago'],
  ['2027-01-07T19:00:00', 'Thu 7 Jan'],
  ['2026-12-03T19:00:00', '3 Dec 2026'],
])('formats %s as %s', (timestamp, expected) => {
  jest.setSystemTime(new Date('2027-01-10T12:00:00'));

  expect(formatAge(timestamp)).toBe(expected);
});
