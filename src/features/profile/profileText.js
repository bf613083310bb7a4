import { differenceInCalendarDays, differenceInCalendarISOWeeks, format } from 'date-fns';

import { formatCount, isolateDirection } from '../../utils/text';
import { formatDay } from '../../utils/wallTime';

const NUMBER_WORDS = ['Zero', 'One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight'];

const spellNumber = number => NUMBER_WORDS[number] ?? String(number);

export function describeGoalStatus({ doneCount }, weeklyGoal) {
  if (doneCount < weeklyGoal) {
    return `${spellNumber(weeklyGoal - doneCount)} to go`;
  }
  return doneCount === weeklyGoal ? 'Goal reached' : 'Goal beaten';
}

/** Names the week's next scheduled session and the count that it will bring. */
export function describeNextSession({ doneCount, days }, weeklyGoal) {
  for (const { day, isToday, sessions } of days) {
    const session = sessions.find(({ isDone }) => !isDone);
    if (session) {
      const dayLabel = isToday ? 'today' : `on ${formatDay(day, 'EEEE')}`;
      const nextCount = spellNumber(doneCount + 1).toLowerCase();
      return `${isolateDirection(session.sport)} ${dayLabel} makes it ${nextCount}.`;
    }
  }
  return doneCount < weeklyGoal ? 'Propose a session or join one.' : 'Well played.';
}

export function describeSharedSessions({ sharedSessionCount }) {
  return sharedSessionCount === 0
    ? 'No sessions together yet'
    : `${formatCount(sharedSessionCount, 'session')} together`;
}

export function describeLastSession({ lastSport, lastPlayedAt }) {
  const now = new Date();
  const start = new Date(lastPlayedAt);
  const dateLabel =
    ['today', 'yesterday'][differenceInCalendarDays(now, start)] ??
    ['this week', 'last week'][differenceInCalendarISOWeeks(now, start)] ??
    format(start, 'd MMM yyyy');
  return `${isolateDirection(lastSport)}, ${dateLabel}`;
}
