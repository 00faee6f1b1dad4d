import { findWeeklyPeriod } from '@foyer/contracts/weekly-hours';
import { millisecondsInDay } from 'date-fns/constants';
import { subWeeks } from 'date-fns/subWeeks';
import type { KeyRow } from './keys.tables';

const KEY_LEAD_TIME_MS = 3 * millisecondsInDay;
const PASS_LEAD_TIME_MS = 14 * millisecondsInDay;
const MIN_LIFETIME_MS = 2 * millisecondsInDay;

type RemindedKey = Pick<KeyRow, 'startsAt' | 'endsAt' | 'weeklyHours' | 'purpose'>;

/** The end of a weekly key's last period, and endsAt for any other key. */
export function getEffectiveEnd(key: RemindedKey, timeZone: string): Date {
  if (!key.weeklyHours) return key.endsAt;
  // Daylight saving may skip one week's period entirely.
  let period = findWeeklyPeriod(key.weeklyHours, key, timeZone, subWeeks(key.endsAt, 2));
  let lastEnd = key.endsAt;
  while (period) {
    lastEnd = period.endsAt;
    period = findWeeklyPeriod(key.weeklyHours, key, timeZone, lastEnd);
  }
  return lastEnd;
}

/** Only passes and weekly keys get a reminder, and not in the first half of their remaining time. */
export function getReminderTime(key: RemindedKey, timeZone: string, now: Date): Date | null {
  if (!key.purpose && !key.weeklyHours) return null;
  const end = getEffectiveEnd(key, timeZone);
  const lifetimeMs = end.getTime() - Math.max(key.startsAt.getTime(), now.getTime());
  if (lifetimeMs < MIN_LIFETIME_MS) return null;
  const leadTimeMs = key.purpose ? PASS_LEAD_TIME_MS : KEY_LEAD_TIME_MS;
  return new Date(end.getTime() - Math.min(leadTimeMs, lifetimeMs / 2));
}
