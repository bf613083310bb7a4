import {
  addCalendarDays,
  formatClockTime,
  formatCountdown,
  formatDay,
  formatDuration,
} from './wallTime';

it('formats the day of a wall time just after midnight', () => {
  expect(formatDay('2027-07-09T00:30:00')).toBe('Fri 9 Jul');
});

it('adds days across a clock change', () => {
  expect(addCalendarDays('2027-03-27', 2)).toBe('2027-03-29');
});

it.each([
  ['00:30', '12:30\u00a0AM'],
  ['12:00', '12:00\u00a0PM'],
  ['19:05', '7:05\u00a0PM'],
])('formats %s for a 12-hour clock', (clockTime, expected) => {
  expect(formatClockTime(`2027-07-09T${clockTime}:00`, false)).toBe(expected);
});

it.each([
  [45, '45 min'],
  [60, '1 h'],
  [90, '1 h 30'],
])('formats a duration of %i minutes', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

it.each([
  ['2027-01-10T11:30:00Z', '2027-01-10T12:30:00', 'now'],
  ['2027-01-10T18:00:00Z', '2027-01-10T19:00:00', 'today'],
  ['2027-01-10T23:30:00Z', '2027-01-11T00:30:00', 'tomorrow'],
  ['2027-01-13T18:00:00Z', '2027-01-13T19:00:00', 'in 3 days'],
])("counts down to %s in the spot's calendar days", (start, localStart, expected) => {
  expect(formatCountdown({ start, localStart })).toBe(expected);
});
