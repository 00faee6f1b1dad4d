import { OVERVIEW_DAY_COUNT } from '@foyer/contracts/overview';
import { toZonedDate } from '@foyer/contracts/time-format';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';

export interface CalendarDay {
  date: string;
  startsAt: Date;
  /** Exclusive. */
  endsAt: Date;
}

// Each zoned date calls Intl several times, and the result changes only at midnight.
const daysByTimeZone = new Map<string, CalendarDay[]>();

function computeRecentDays(now: Date, timeZone: string): CalendarDay[] {
  const today = startOfDay(toZonedDate(now, timeZone));
  return Array.from({ length: OVERVIEW_DAY_COUNT }, (_, index) => {
    const day = addDays(today, index + 1 - OVERVIEW_DAY_COUNT);
    return {
      date: format(day, 'yyyy-MM-dd'),
      startsAt: new Date(startOfDay(day)),
      endsAt: new Date(startOfDay(addDays(day, 1))),
    };
  });
}

/**
 * Oldest first, ending with the day of `now`. PostgreSQL does not compute these, because its zone
 * database can lack names that Intl returns, such as Asia/Calcutta.
 */
export function getRecentDays(now: Date, timeZone: string): CalendarDay[] {
  const cachedDays = daysByTimeZone.get(timeZone) ?? [];
  const lastDay = cachedDays.at(-1);
  if (lastDay && lastDay.startsAt <= now && now < lastDay.endsAt) return cachedDays;

  const days = computeRecentDays(now, timeZone);
  daysByTimeZone.set(timeZone, days);
  return days;
}
