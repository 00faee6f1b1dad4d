import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { max } from 'date-fns/max';
import { sub } from 'date-fns/sub';
import { registerValidationMessage } from './messages';
import { fromWallClock, toWallClock } from './wall-clock';

export const MAX_KEY_WINDOW_DAYS = 30;

export interface KeyWindow {
  startsAt: Date;
  endsAt: Date;
}

export interface WindowLimit {
  maxDuration: Duration;
  /** The error for a longer window. */
  message: string;
}

export const KEY_WINDOW_LIMIT: WindowLimit = {
  maxDuration: { days: MAX_KEY_WINDOW_DAYS },
  message: registerValidationMessage(
    /* i18n */ {
      id: 'A key can last at most {dayCount} days',
      values: { dayCount: MAX_KEY_WINDOW_DAYS },
    },
  ),
};

export const PASS_WINDOW_LIMIT: WindowLimit = {
  maxDuration: { years: 1 },
  message: /* i18n */ 'A pass can last at most a year',
};

/** Counts calendar days in `timeZone`, so a daylight-saving change does not shift the limit's hour. */
export function getLatestKeyEnd(startsAt: Date, timeZone: string, limit = KEY_WINDOW_LIMIT): Date {
  return fromWallClock(add(toWallClock(startsAt, timeZone), limit.maxDuration), timeZone);
}

/** Returns the message for the endsAt field, or undefined for an acceptable window. */
export function findKeyWindowError(
  { startsAt, endsAt }: KeyWindow,
  timeZone: string,
  now: Date,
  limit = KEY_WINDOW_LIMIT,
): string | undefined {
  if (endsAt <= startsAt) return /* i18n */ 'The end must be after the start';
  if (endsAt <= now) return /* i18n */ 'This time has already passed';
  if (endsAt > getLatestKeyEnd(startsAt, timeZone, limit)) return limit.message;
  return undefined;
}

/** Moves startsAt forward as far as `limit` requires for the new endsAt. */
export function trimKeyWindow(
  { startsAt, endsAt }: KeyWindow,
  timeZone: string,
  limit: WindowLimit,
): KeyWindow {
  const earliestStart = fromWallClock(
    sub(toWallClock(endsAt, timeZone), limit.maxDuration),
    timeZone,
  );
  return { startsAt: max([startsAt, earliestStart]), endsAt };
}
