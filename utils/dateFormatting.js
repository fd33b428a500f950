import { MINUTE_MS } from '@porchling/functions/domain/durations';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';

const RELATIVE_DAY_LABELS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Returns "4:05 PM". Every `time` in this module is a Date or epoch milliseconds. */
export function formatClockTime(time) {
  return format(time, 'h:mm a');
}

/** Returns "Yesterday", "Today", "Tomorrow", "Sat, Jan 16", or "Sep 3, 2025" in an earlier year. */
export function formatDay(time, now = Date.now()) {
  const pattern = time < now && !isSameYear(time, now) ? 'MMM d, yyyy' : 'EEE, MMM d';
  return RELATIVE_DAY_LABELS[differenceInCalendarDays(time, now)] ?? format(time, pattern);
}

/** Returns "Tomorrow, 5:30 PM". */
export function formatDayAndTime(time, now = Date.now()) {
  return `${formatDay(time, now)}, ${formatClockTime(time)}`;
}

/** Returns "just now" or "2 hours ago". */
export function formatElapsedTime(time, now = Date.now()) {
  if (now - time < MINUTE_MS) return 'just now';
  return formatDistanceStrict(time, now, { addSuffix: true, roundingMethod: 'floor' });
}

/** Returns "March 2025" for the `month` "2025-03". */
export function formatMonth(month) {
  const [year, monthNumber] = month.split('-').map(Number);
  return format(new Date(year, monthNumber - 1), 'MMMM yyyy');
}
