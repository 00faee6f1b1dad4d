import { UTCDateMini } from '@date-fns/utc/date/mini';
import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';
import { instantSchema } from './common';
import {
  fromWallClock,
  getOffsetMinutes,
  type Instant,
  toEpochMs,
  toWallClock,
} from './wall-clock';

function parseWallClock(text: string): Date {
  return parseISO(text, { in: (value) => new UTCDateMini(value) });
}

/** Converts the value of a datetime-local input, read in `timeZone`, to an ISO 8601 instant. */
export function createLocalTimeSchema(timeZone: string): z.ZodType<string, string> {
  return z.iso
    .datetime({ local: true, error: 'Enter a date and a time' })
    .transform((text) => fromWallClock(parseWallClock(text), timeZone).toISOString())
    .pipe(instantSchema);
}

/** "2027-03-05T15:05", the value of a datetime-local input. */
export function formatLocalTime(instant: Instant, timeZone: string): string {
  return format(toWallClock(instant, timeZone), "yyyy-MM-dd'T'HH:mm");
}

function padDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

function formatOffset(offsetMinutes: number): string {
  const hours = padDigits(Math.trunc(Math.abs(offsetMinutes) / 60));
  const minutes = padDigits(Math.trunc(Math.abs(offsetMinutes) % 60));
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/**
 * "2027-03-05 15:05:09 -08:00". The offset tells apart the hour that repeats when DST ends. An export
 * calls this for each row, where date-fns and toISOString would take most of its time.
 */
export function formatTimestamp(instant: Instant | number, timeZone: string): string {
  const offsetMinutes = getOffsetMinutes(instant, timeZone);
  const clock = new Date(toEpochMs(instant) + offsetMinutes * millisecondsInMinute);
  const date = `${clock.getUTCFullYear()}-${padDigits(clock.getUTCMonth() + 1)}-${padDigits(clock.getUTCDate())}`;
  const time = `${padDigits(clock.getUTCHours())}:${padDigits(clock.getUTCMinutes())}:${padDigits(clock.getUTCSeconds())}`;
  return `${date} ${time} ${formatOffset(offsetMinutes)}`;
}
