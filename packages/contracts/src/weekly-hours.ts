import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { KeyWindow } from './key-window';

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

// A "local" value below is a wall-clock reading encoded as UTC, so that every day has 24 hours.

function getOffsetMs(instantMs: number, timeZone: string): number {
  return tzOffset(timeZone, new Date(instantMs)) * millisecondsInMinute;
}

/** The first instant at which the wall clock reaches `localMs`, which it may skip or repeat. */
function findFirstInstant(localMs: number, timeZone: string): number {
  const largestOffsetMs = Math.max(
    getOffsetMs(localMs - millisecondsInDay, timeZone),
    getOffsetMs(localMs + millisecondsInDay, timeZone),
  );
  let instantMs = localMs - largestOffsetMs;
  while (instantMs + getOffsetMs(instantMs, timeZone) < localMs) instantMs += millisecondsInMinute;
  return instantMs;
}

/** The current or next occurrence of `hours`, clipped to `window`, or null if none is left. */
export function findWeeklyPeriod(
  hours: WeeklyHours,
  window: KeyWindow,
  timeZone: string,
  now: Date,
): KeyWindow | null {
  const fromMs = Math.max(now.getTime(), window.startsAt.getTime());
  const firstDay = Math.floor((fromMs + getOffsetMs(fromMs, timeZone)) / millisecondsInDay);
  const startTimeMs = parseTimeOfDay(hours.startTime);
  const endTimeMs = parseTimeOfDay(hours.endTime) + (isOvernight(hours) ? millisecondsInDay : 0);

  // The previous day's hours may still run, and daylight saving may skip one week's entirely.
  for (let day = firstDay - 1; day <= firstDay + 2 * WEEKDAYS.length; day++) {
    const localMidnightMs = day * millisecondsInDay;
    const weekday = WEEKDAYS[new Date(localMidnightMs).getUTCDay()];
    if (!weekday || !hours.weekdays.includes(weekday)) continue;
    const startMs = Math.max(
      findFirstInstant(localMidnightMs + startTimeMs, timeZone),
      window.startsAt.getTime(),
    );
    const endMs = Math.min(
      findFirstInstant(localMidnightMs + endTimeMs, timeZone),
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
  if (hours.weekdays.length === 0) return 'Choose at least one day';
  if (findWeeklyPeriod(hours, window, timeZone, now)) return undefined;
  return 'The key ends before these days and hours come around';
}
