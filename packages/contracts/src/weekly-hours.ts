import { millisecondsInDay } from 'date-fns/constants';
import type { KeyWindow } from './key-window';
import { fromWallClock, toWallClock } from './wall-clock';

/** In the order of Date.getUTCDay. */
export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** Times are "HH:mm". An endTime at or before startTime is on the next day. */
export interface WeeklyHours {
  weekdays: Weekday[];
  startTime: string;
  endTime: string;
}

/** Returns the milliseconds from midnight to `time`. */
export function parseTimeOfDay(time: string): number {
  return Date.parse(`1970-01-01T${time}:00Z`);
}

export function isOvernight({ startTime, endTime }: WeeklyHours): boolean {
  return endTime <= startTime;
}

/** The current or next occurrence of `hours`, clipped to `window`, or null if none is left. */
export function findWeeklyPeriod(
  hours: WeeklyHours,
  window: KeyWindow,
  timeZone: string,
  now: Date,
): KeyWindow | null {
  const fromMs = Math.max(now.getTime(), window.startsAt.getTime());
  const firstDay = Math.floor(
    toWallClock(new Date(fromMs), timeZone).getTime() / millisecondsInDay,
  );
  const startTimeMs = parseTimeOfDay(hours.startTime);
  const endTimeMs = parseTimeOfDay(hours.endTime) + (isOvernight(hours) ? millisecondsInDay : 0);

  // The previous day's hours may still run, and daylight saving may skip one week's entirely.
  for (let day = firstDay - 1; day <= firstDay + 2 * WEEKDAYS.length; day++) {
    const localMidnightMs = day * millisecondsInDay;
    const weekday = WEEKDAYS[new Date(localMidnightMs).getUTCDay()];
    if (!weekday || !hours.weekdays.includes(weekday)) continue;
    const startMs = Math.max(
      fromWallClock(new Date(localMidnightMs + startTimeMs), timeZone).getTime(),
      window.startsAt.getTime(),
    );
    const endMs = Math.min(
      fromWallClock(new Date(localMidnightMs + endTimeMs), timeZone).getTime(),
      window.endsAt.getTime(),
    );
    if (endMs > Math.max(startMs, fromMs)) {
      return { startsAt: new Date(startMs), endsAt: new Date(endMs) };
    }
  }
  return null;
}

/** Returns the message for the weeklyHours field, or undefined if the key will work at some time. */
export function findWeeklyHoursError(
  hours: WeeklyHours | null | undefined,
  window: KeyWindow,
  timeZone: string,
  now: Date,
): string | undefined {
  if (!hours) return undefined;
  if (hours.weekdays.length === 0) return /* i18n */ 'Choose at least one day';
  if (findWeeklyPeriod(hours, window, timeZone, now)) return undefined;
  return /* i18n */ 'The key ends before these days and hours come around';
}
