import { tz, tzOffset } from '@date-fns/tz';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';
import { instantSchema } from './common';
import { type Instant, toZonedDate } from './time-format';

/** Converts the value of a datetime-local input, read in `timeZone`, to an ISO 8601 instant. */
export function createLocalTimeSchema(timeZone: string): z.ZodType<string, string> {
  return z.iso
    .datetime({ local: true, error: 'Enter a date and a time' })
    .transform((text) => new Date(parseISO(text, { in: tz(timeZone) })).toISOString())
    .pipe(instantSchema);
}

/** "2027-03-05T15:05", the value of a datetime-local input. */
export function formatLocalTime(instant: Instant, timeZone: string): string {
  return format(toZonedDate(instant, timeZone), "yyyy-MM-dd'T'HH:mm");
}

function formatOffset(offsetMinutes: number): string {
  const hours = String(Math.trunc(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.trunc(Math.abs(offsetMinutes) % 60)).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** "2027-03-05 15:05:09 -08:00". The offset tells apart the hour that repeats when DST ends. */
export function formatTimestamp(instant: Instant, timeZone: string): string {
  // An export calls this for each row, and a TZDate would look the offset up several times.
  const date = new Date(instant);
  const offsetMinutes = tzOffset(timeZone, date);
  const localTime = addMinutes(date, offsetMinutes).toISOString().slice(0, 19);
  return `${localTime.replace('T', ' ')} ${formatOffset(offsetMinutes)}`;
}
