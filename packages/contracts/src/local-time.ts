import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';
import { instantSchema } from './common';
import { fromWallClock, getOffsetMinutes, type Instant, toWallClock } from './wall-clock';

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

function formatOffset(offsetMinutes: number): string {
  const hours = String(Math.trunc(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.trunc(Math.abs(offsetMinutes) % 60)).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** "2027-03-05 15:05:09 -08:00". The offset tells apart the hour that repeats when DST ends. */
export function formatTimestamp(instant: Instant, timeZone: string): string {
  const localTime = toWallClock(instant, timeZone).toISOString();
  const offsetMinutes = getOffsetMinutes(instant, timeZone);
  return `${localTime.slice(0, 10)} ${localTime.slice(11, 19)} ${formatOffset(offsetMinutes)}`;
}
