// The only source of UTC offsets. The rules in Node, browsers, phones and PostgreSQL are each as
// old as their last update, so they disagree about a zone that has changed since.
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { millisecondsInMinute } from 'date-fns/constants';
import { TABLE_START_MS, TIME_ZONE_TABLE } from './generated/time-zones';
import { findTimeZoneName } from './time-zone-names';

/** A Date or an ISO 8601 string. */
export type Instant = Date | string;

interface OffsetPeriod {
  startMs: number;
  /** Exclusive. */
  endMs: number;
  offsetMs: number;
}

const periodsByTimeZone = new Map<string, OffsetPeriod[]>();

/** The first and last periods are unbounded, so an instant outside the table has their offset. */
function readPeriods(timeZone: string): OffsetPeriod[] {
  const name = findTimeZoneName(timeZone) ?? timeZone;
  const row = TIME_ZONE_TABLE.find(
    ({ names, aliases }) => names.includes(name) || aliases.includes(name),
  );
  if (!row) throw new RangeError(`timeZone must be an IANA time zone name, got "${timeZone}"`);

  let endMs = TABLE_START_MS;
  return row.offsets.map((offsetMinutes, index) => {
    const startMs = index === 0 ? -Infinity : endMs;
    endMs += (row.durations[index] ?? Infinity) * millisecondsInMinute;
    return { startMs, endMs, offsetMs: offsetMinutes * millisecondsInMinute };
  });
}

function getPeriods(timeZone: string): OffsetPeriod[] {
  const cachedPeriods = periodsByTimeZone.get(timeZone);
  if (cachedPeriods) return cachedPeriods;
  const periods = readPeriods(timeZone);
  periodsByTimeZone.set(timeZone, periods);
  return periods;
}

export function toEpochMs(instant: Instant | number): number {
  return typeof instant === 'number' ? instant : new Date(instant).getTime();
}

/** Positive east of UTC, and NaN for an invalid `instant`. */
export function getOffsetMinutes(instant: Instant | number, timeZone: string): number {
  const instantMs = toEpochMs(instant);
  const period = getPeriods(timeZone).find(({ endMs }) => instantMs < endMs);
  return period ? period.offsetMs / millisecondsInMinute : NaN;
}

/**
 * What a clock in `timeZone` reads at `instant`, encoded as UTC, for date-fns to format or compute
 * with. The result is not an instant: pass it to `fromWallClock` before storing or comparing it.
 */
export function toWallClock(instant: Instant, timeZone: string): Date {
  const date = new Date(instant);
  return new UTCDateMini(date.getTime() + getOffsetMinutes(date, timeZone) * millisecondsInMinute);
}

/**
 * The first instant at which a clock in `timeZone` reaches the UTC fields of `wallClock`. A
 * repeated time gives its first occurrence, and a skipped time gives the instant of the change.
 */
export function fromWallClock(wallClock: Date, timeZone: string): Date {
  const wallClockMs = wallClock.getTime();
  const period = getPeriods(timeZone).find(({ endMs, offsetMs }) => wallClockMs < endMs + offsetMs);
  return new Date(period ? Math.max(wallClockMs - period.offsetMs, period.startMs) : NaN);
}
