/**
 * A wall time is a string such as `2027-07-08T19:00:00`: the clock at the spot, with no offset.
 * A day is its first ten characters. The server does all time zone arithmetic.
 */
import { addDays, differenceInCalendarDays, format, parseISO } from 'date-fns';

const MS_PER_MINUTE = 60000;

export const getDay = wallTime => wallTime.slice(0, 10);

export const getClockTime = wallTime => wallTime.slice(11, 16);

export const buildWallTime = (day, clockTime) => `${day}T${clockTime}:00`;

export const convertWallTimeToUtcDate = wallTime => new Date(`${wallTime}Z`);

export const convertUtcDateToWallTime = date => `${date.toISOString().slice(0, 16)}:00`;

const parseDay = wallTime => parseISO(getDay(wallTime));

/** Formats the day of a wall time with a date-fns `pattern`. */
export const formatDay = (wallTime, pattern = 'EEE d MMM') => format(parseDay(wallTime), pattern);

export const addCalendarDays = (day, dayCount) =>
  format(addDays(parseDay(day), dayCount), 'yyyy-MM-dd');

export const getDeviceOffsetMs = (date = new Date()) => -date.getTimezoneOffset() * MS_PER_MINUTE;

export const getSlotOffsetMs = slot =>
  convertWallTimeToUtcDate(slot.localStart) - new Date(slot.start);

export const getWallTimeNow = offsetMs => convertUtcDateToWallTime(new Date(Date.now() + offsetMs));

/** Returns true if the device's clock differs from the spot's at the start of `slot`. */
export const isInOtherTimeZone = slot =>
  getSlotOffsetMs(slot) !== getDeviceOffsetMs(new Date(slot.start));

export function formatClockTime(wallTime, uses24HourClock) {
  const clockTime = getClockTime(wallTime);
  if (uses24HourClock) {
    return clockTime;
  }
  const hour = Number(clockTime.slice(0, 2));
  return `${hour % 12 || 12}:${clockTime.slice(3)}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatCountdown(slot) {
  const now = getWallTimeNow(getSlotOffsetMs(slot));
  if (slot.localStart <= now) {
    return 'now';
  }
  const dayCount = differenceInCalendarDays(parseDay(slot.localStart), parseDay(now));
  return ['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`;
}

export function formatDuration(durationMin) {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')}`;
}
