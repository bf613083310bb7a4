import { differenceInCalendarDays, format, isThisYear } from 'date-fns';

import { isolateDirection, joinDetails } from '../../utils/text';
import { useTimeFormat } from '../../utils/useTimeFormat';
import { formatDay } from '../../utils/wallTime';
import { formatMediaTime } from '../media/mediaRules';

const DAYS_PER_WEEK = 7;

const countDaysSince = timestamp => differenceInCalendarDays(Date.now(), timestamp);

const isWithinWeek = dayCount => dayCount >= 0 && dayCount < DAYS_PER_WEEK;

export function formatDaySeparator(timestamp) {
  const pattern = isThisYear(timestamp) ? 'EEEE d MMMM' : 'd MMMM yyyy';
  return ['Today', 'Yesterday'][countDaysSince(timestamp)] ?? format(timestamp, pattern);
}

export function describeContent({ deleted, type, body, durationSec }) {
  if (deleted) {
    return 'Message deleted';
  }
  if (type === 'voice') {
    return `Voice message (${formatMediaTime(durationSec)})`;
  }
  return type === 'photo' ? 'Photo' : body;
}

/** Returns one line such as `Tom: Photo`. `prefix` is optional. */
export function formatPreview(prefix, content) {
  return [prefix, content.replace(/\s+/g, ' ')].filter(Boolean).map(isolateDirection).join(': ');
}

/** Returns the chat's formatters that follow the device's 12- or 24-hour setting. */
export function useChatFormat() {
  const { formatTime, formatWeekdayAndTime } = useTimeFormat();
  const formatSentTime = timestamp => formatTime(format(timestamp, "yyyy-MM-dd'T'HH:mm"));

  function formatActivityTime(timestamp) {
    const dayCount = countDaysSince(timestamp);
    if (dayCount === 0) {
      return formatSentTime(timestamp);
    }
    return format(timestamp, isWithinWeek(dayCount) ? 'EEE' : 'd MMM');
  }

  function formatTitle({ title, lockedSlot }) {
    if (!lockedSlot) {
      return title;
    }
    const isSoon = isWithinWeek(-countDaysSince(lockedSlot.start));
    return joinDetails(title, (isSoon ? formatWeekdayAndTime : formatDay)(lockedSlot.localStart));
  }

  return { formatActivityTime, formatSentTime, formatTitle };
}
