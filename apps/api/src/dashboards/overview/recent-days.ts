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

/** Oldest first, ending with the day of `now`. Not in SQL, whose time-zone rules may differ. */
export function getRecentDays(now: Date, timeZone: string): CalendarDay[] {
  const today = startOfDay(toWallClock(now, timeZone));
  return Array.from({ length: OVERVIEW_DAY_COUNT }, (_, index) => {
    const day = addDays(today, index + 1 - OVERVIEW_DAY_COUNT);
    return {
      date: formatISO(day, { representation: 'date' }),
      startsAt: fromWallClock(day, timeZone),
      endsAt: fromWallClock(addDays(day, 1), timeZone),
    };
  });
}
