import { useServices } from '../services/ServicesContext';
import { formatClockTime, formatDay } from './wallTime';

/** Returns wall-time formatters that follow the device's 12- or 24-hour setting. */
export function useTimeFormat() {
  const uses24HourClock = useServices().locale.uses24HourClock();
  const formatTime = wallTime => formatClockTime(wallTime, uses24HourClock);
  return {
    formatTime,
    formatTimeRange: slot => `${formatTime(slot.localStart)} – ${formatTime(slot.localEnd)}`,
    formatDayAndTime: wallTime => `${formatDay(wallTime)} · ${formatTime(wallTime)}`,
    formatWeekdayAndTime: wallTime => `${formatDay(wallTime, 'EEE')} ${formatTime(wallTime)}`,
  };
}
