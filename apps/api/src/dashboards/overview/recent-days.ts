import { OVERVIEW_DAY_COUNT } from '@foyer/contracts/overview';
import { fromWallClock, toWallClock } from '@foyer/contracts/wall-clock';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';

export interface CalendarDay {
  date: string;
  startsAt: Date;
  /** Exclusive. */
  endsAt: Date;
}

/** The day `dayOffset` days after that of `now`. Not in SQL, whose time-zone rules may differ. */
export function getCalendarDay(now: Date, timeZone: string, dayOffset = 0): CalendarDay {
  const day = addDays(startOfDay(toWallClock(now, timeZone)), dayOffset);
  return {
    date: formatISO(day, { representation: 'date' }),
    startsAt: fromWallClock(day, timeZone),
    endsAt: fromWallClock(addDays(day, 1), timeZone),
  };
}

/** Oldest first, ending with the day of `now`. */
export function getRecentDays(now: Date, timeZone: string): CalendarDay[] {
  return Array.from({ length: OVERVIEW_DAY_COUNT }, (_, index) =>
    getCalendarDay(now, timeZone, index + 1 - OVERVIEW_DAY_COUNT),
  );
}
