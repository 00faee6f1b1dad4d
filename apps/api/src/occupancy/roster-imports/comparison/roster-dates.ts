import { fromWallClock, toWallClock } from '@foyer/contracts/wall-clock';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';

// A roster's dates are YYYY-MM-DD in the community's time zone.

export function toRosterDate(instant: Date, timeZone: string): string {
  return formatISO(toWallClock(instant, timeZone), { representation: 'date' });
}

export function getDayStart(date: string, timeZone: string): Date {
  return fromWallClock(new Date(date), timeZone);
}

/** The midnight that ends `date`. */
export function getDayEnd(date: string, timeZone: string): Date {
  return fromWallClock(new Date(Date.parse(date) + millisecondsInDay), timeZone);
}
