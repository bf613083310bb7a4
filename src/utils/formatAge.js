import { differenceInMinutes, format, isThisYear } from 'date-fns';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function formatAge(timestamp) {
  const ageMin = differenceInMinutes(Date.now(), timestamp);
  if (ageMin < 1) {
    return 'Just now';
  }
  if (ageMin < MINUTES_PER_HOUR) {
    return `${ageMin} min ago`;
  }
  if (ageMin < MINUTES_PER_DAY) {
    return `${Math.floor(ageMin / MINUTES_PER_HOUR)} h ago`;
  }
  return format(timestamp, isThisYear(timestamp) ? 'EEE d MMM' : 'd MMM yyyy');
}
