import { formatDistance, formatNames } from './text';

it.each([
  [['Léa'], 'Léa'],
  [['Léa', 'Sam', 'Noor', 'Tom'], 'Léa, Sam, Noor and Tom'],
  [['Léa', 'Sam', 'Noor', 'Tom', 'Kim'], 'Léa, Sam, Noor and 2 others'],
])('lists the names %j', (names, expected) => {
  expect(formatNames(names)).toBe(expected);
});

it('isolates a right-to-left name from the surrounding text', () => {
  expect(formatNames(['سارة', 'Tom'])).toBe('\u200e\u2068سارة\u2069 and Tom');
});

it.each([
  [604, '600 m'],
  [998, '1.0 km'],
  [12400, '12 km'],
])('formats a distance of %i meters', (distanceMeters, expected) => {
  expect(formatDistance(distanceMeters)).toBe(expected);
});
