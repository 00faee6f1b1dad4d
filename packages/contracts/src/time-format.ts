import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { type Instant, toWallClock } from './wall-clock';

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** "3:05 PM" */
export function formatTime(instant: Instant, timeZone: string): string {
  return format(toWallClock(instant, timeZone), 'h:mm a');
}

/** "Today", "Fri, Mar 5", or "Mar 5, 2026" outside the year of `now`. */
export function formatDate(instant: Instant, timeZone: string, now: Date = new Date()): string {
  const date = toWallClock(instant, timeZone);
  const today = toWallClock(now, timeZone);
  const relativeDayName = RELATIVE_DAY_NAMES.get(differenceInCalendarDays(date, today));
  if (relativeDayName) return relativeDayName;
  return format(date, date.getFullYear() === today.getFullYear() ? 'EEE, MMM d' : 'MMM d, yyyy');
}

/** "Today at 3:05 PM" */
export function formatDateTime(instant: Instant, timeZone: string, now: Date = new Date()): string {
  return `${formatDate(instant, timeZone, now)} at ${formatTime(instant, timeZone)}`;
}

/** "Friday, March 5, 2027 at 3:05 PM", for text that may be read on a later day. */
export function formatFullDateTime(instant: Instant, timeZone: string): string {
  return format(toWallClock(instant, timeZone), "EEEE, MMMM d, yyyy 'at' h:mm a");
}

/** "Today, 10:00 AM – 12:00 PM", or both dates when the range spans several days. */
export function formatDateTimeRange(
  range: { startsAt: Instant; endsAt: Instant },
  timeZone: string,
  now: Date = new Date(),
): string {
  const startDate = formatDate(range.startsAt, timeZone, now);
  const endDate = formatDate(range.endsAt, timeZone, now);
  const start = `${startDate}, ${formatTime(range.startsAt, timeZone)}`;
  const endTime = formatTime(range.endsAt, timeZone);
  return startDate === endDate ? `${start} – ${endTime}` : `${start} – ${endDate}, ${endTime}`;
}

/** "Just now", "5 min ago", "3 hr ago", then the date. */
export function formatTimeAgo(instant: Instant, timeZone: string, now: Date = new Date()): string {
  const elapsedMinutes = differenceInMinutes(now, instant);
  if (elapsedMinutes < 1) return 'Just now';
  if (elapsedMinutes < 60) return `${elapsedMinutes} min ago`;
  if (elapsedMinutes < 24 * 60) return `${Math.floor(elapsedMinutes / 60)} hr ago`;
  return formatDate(instant, timeZone, now);
}
