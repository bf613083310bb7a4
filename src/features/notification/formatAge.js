import { differenceInCalendarDays, differenceInMinutes, format } from 'date-fns';

export function formatAge(timestamp, now = new Date()) {
  const minuteCount = differenceInMinutes(now, timestamp);
  if (minuteCount < 1) {
    return 'Now';
  }
  if (minuteCount < 60) {
    return `${minuteCount} min`;
  }
  if (minuteCount < 24 * 60) {
    return `${Math.floor(minuteCount / 60)} h`;
  }
  return format(timestamp, differenceInCalendarDays(now, timestamp) < 7 ? 'EEE' : 'd MMM');
}
