import { getFieldErrorCodes } from '../../api/errors';
import {
  addCalendarDays,
  buildWallTime,
  formatDay,
  getClockTime,
  getDay,
} from '../../utils/wallTime';

export const MAX_SLOT_COUNT = 6;

const DEADLINE_TIME = '20:00';
const SUGGESTION_COUNT = 5;
const WEEKDAY_TIMES = ['19:00', '18:00', '20:00', '18:30', '17:30'];
const WEEKEND_TIMES = ['10:00', '11:00', '14:00', '17:00', '09:00'];

/** Returns five clock times for `day`: those already in `slots`, then the usual ones. */
export function getSuggestedTimes(day, slots) {
  const isWeekend = ['Sat', 'Sun'].includes(formatDay(day, 'EEE'));
  const usedTimes = slots.map(slot => getClockTime(slot.localStart));
  const times = new Set([...usedTimes, ...(isWeekend ? WEEKEND_TIMES : WEEKDAY_TIMES)]);
  return [...times].slice(0, SUGGESTION_COUNT).sort();
}

/** Returns this evening, tomorrow evening and the evenings before the first future slot. */
export function getSuggestedDeadlines(slots, localNow) {
  const firstStart = slots.find(slot => slot.localStart > localNow)?.localStart ?? localNow;
  const days = [
    getDay(localNow),
    addCalendarDays(localNow, 1),
    addCalendarDays(firstStart, -2),
    addCalendarDays(firstStart, -1),
  ];
  return days
    .map(day => buildWallTime(day, DEADLINE_TIME))
    .filter(deadline => deadline > localNow && deadline < firstStart)
    .sort();
}

export function insertSlot(slots, slot) {
  return [...slots, slot].sort((first, second) =>
    first.localStart.localeCompare(second.localStart),
  );
}

/**
 * Returns the error code of an unsaved `slot`, or undefined if it is valid.
 * `mutation` is the latest request that submitted `{slots}`; its validation errors apply.
 */
export function getSlotErrorCode(slot, { localNow, mutation }) {
  if (slot.localStart <= localNow) {
    return 'slot_in_past';
  }
  const submittedIndex = mutation.variables?.slots.findIndex(
    submitted => submitted.localStart === slot.localStart,
  );
  return getFieldErrorCodes(mutation.error)[`slots.${submittedIndex}.localStart`];
}
