import { formatAge } from './formatAge';

it.each([
  ['2027-01-10T12:02:00', 'Now'],
  ['2027-01-10T11:01:00', '59 min'],
  ['2027-01-09T12:30:00', '23 h'],
  ['2027-01-07T19:00:00', 'Thu'],
  ['2027-01-03T19:00:00', '3 Jan'],
])('formats %s as %s', (timestamp, expected) => {
  expect(formatAge(timestamp, new Date('2027-01-10T12:00:00'))).toBe(expected);
});
