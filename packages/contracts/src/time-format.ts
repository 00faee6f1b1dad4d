import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { type DateStyle, formatDateValue } from './date-styles';
import { toDateValue } from './date-values';
import { i18n } from './i18n';
import { type CodedMessage, renderMessage } from './messages';
import { type Instant, toWallClock } from './wall-clock';

const RELATIVE_DAY_NAMES = new Map([
  [-1, /* i18n */ 'Yesterday'],
  [0, /* i18n */ 'Today'],
  [1, /* i18n */ 'Tomorrow'],
]);

export function formatInstant(instant: Instant, timeZone: string, style: DateStyle): string {
  return formatDateValue(i18n, toDateValue(instant, timeZone, style));
}

/** "3:05 PM" */
export function formatTime(instant: Instant, timeZone: string): string {
  return formatInstant(instant, timeZone, 'time');
}

/** "Today", "Fri, Mar 5", or "Mar 5, 2026" outside the year of `now`. */
export function formatDate(instant: Instant, timeZone: string, now: Date = new Date()): string {
  const date = toWallClock(instant, timeZone);
  const today = toWallClock(now, timeZone);
  const relativeDayName = RELATIVE_DAY_NAMES.get(differenceInCalendarDays(date, today));
  if (relativeDayName) return i18n.t(relativeDayName);
  const isSameYear = date.getFullYear() === today.getFullYear();
  return formatInstant(instant, timeZone, isSameYear ? 'weekdayDate' : 'shortDate');
}

/** "Today at 3:05 PM" */
export function formatDateTime(instant: Instant, timeZone: string, now: Date = new Date()): string {
  const date = formatDate(instant, timeZone, now);
  return i18n.t('{date} at {time}', { date, time: formatTime(instant, timeZone) });
}

/** "Friday, March 5, 2027 at 3:05 PM", for text that may be read on a later day. */
export function createFullDateTimeMessage(instant: Instant, timeZone: string): CodedMessage {
  const values = {
    date: toDateValue(instant, timeZone, 'fullDate'),
    time: toDateValue(instant, timeZone, 'time'),
  };
  return /* i18n */ { id: 'date_time.full', message: '{date} at {time}', values };
}

export function formatFullDateTime(instant: Instant, timeZone: string): string {
  return renderMessage(i18n, createFullDateTimeMessage(instant, timeZone));
}

/** "Today, 10:00 AM – 12:00 PM", or both dates when the range spans several days. */
export function formatDateTimeRange(
  range: { startsAt: Instant; endsAt: Instant },
  timeZone: string,
  now: Date = new Date(),
): string {
  const values = {
    startDate: formatDate(range.startsAt, timeZone, now),
    startTime: formatTime(range.startsAt, timeZone),
    endDate: formatDate(range.endsAt, timeZone, now),
    endTime: formatTime(range.endsAt, timeZone),
  };
  return values.startDate === values.endDate
    ? i18n.t('{startDate}, {startTime} – {endTime}', values)
    : i18n.t('{startDate}, {startTime} – {endDate}, {endTime}', values);
}

/** "Just now", "5 min ago", "3 hr ago", then the date. */
export function formatTimeAgo(instant: Instant, timeZone: string, now: Date = new Date()): string {
  const minuteCount = differenceInMinutes(now, instant);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return i18n.t('Just now');
  if (hourCount < 1) return i18n.t('{minuteCount} min ago', { minuteCount });
  if (hourCount < 24) return i18n.t('{hourCount} hr ago', { hourCount });
  return formatDate(instant, timeZone, now);
}
