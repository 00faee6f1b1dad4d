import { addDays } from 'date-fns/addDays';
import { fromWallClock, toWallClock } from './wall-clock';

export const MAX_KEY_WINDOW_DAYS = 30;

export interface KeyWindow {
  startsAt: Date;
  endsAt: Date;
}

/** Counts calendar days in `timeZone`, so a daylight-saving change does not shift the limit's hour. */
export function getLatestKeyEnd(startsAt: Date, timeZone: string): Date {
  return fromWallClock(addDays(toWallClock(startsAt, timeZone), MAX_KEY_WINDOW_DAYS), timeZone);
}

/** Returns the message for the endsAt field, or undefined for an acceptable window. */
export function findKeyWindowError(
  { startsAt, endsAt }: KeyWindow,
  timeZone: string,
  now: Date,
): string | undefined {
  if (endsAt <= startsAt) return 'The end must be after the start';
  if (endsAt <= now) return 'This time has already passed';
  if (endsAt > getLatestKeyEnd(startsAt, timeZone)) {
    return `A key can last at most ${MAX_KEY_WINDOW_DAYS} days`;
  }
  return undefined;
}
