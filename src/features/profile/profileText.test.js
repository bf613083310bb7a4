import { describeGoalStatus, describeLastSession, describeNextSession } from './profileText';

it.each([
  [1, 3, 'Two to go'],
  [0, 14, '14 to go'],
  [3, 3, 'Goal reached'],
  [4, 3, 'Goal beaten'],
])('describes %i of %i as "%s"', (doneCount, weeklyGoal, expectedText) => {
  expect(describeGoalStatus({ doneCount }, weeklyGoal)).toBe(expectedText);
});

it('names the first session of the week that is not done', () => {
  const days = [
    { day: '2027-01-11', isToday: true, sessions: [{ sport: 'Yoga', isDone: true }] },
    { day: '2027-01-14', isToday: false, sessions: [{ sport: 'Padel', isDone: false }] },
    { day: '2027-01-17', isToday: false, sessions: [{ sport: 'Running', isDone: false }] },
  ];

  expect(describeNextSession({ doneCount: 1, days }, 3)).toBe('Padel on Thursday makes it two.');
});

it.each([
  ['2027-01-09T12:00:00', 'Football, yesterday'],
  ['2027-01-04T12:00:00', 'Football, this week'],
  ['2027-01-03T12:00:00', 'Football, last week'],
  ['2026-12-24T12:00:00', 'Football, 24 Dec 2026'],
])('describes a session at %s as "%s"', (lastPlayedAt, expectedText) => {
  jest.setSystemTime(new Date('2027-01-10T12:00:00'));

  expect(describeLastSession({ lastSport: 'Football', lastPlayedAt })).toBe(expectedText);
});
