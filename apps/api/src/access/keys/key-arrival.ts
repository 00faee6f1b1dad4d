import { findWeeklyPeriod } from '@foyer/contracts/weekly-hours';
import { addHours } from 'date-fns/addHours';
import type { ZonedKey } from './key-use.repository';

/** Without weekly hours, the openings within this time of an arrival are part of it. */
const ARRIVAL_DURATION_HOURS = 2;

/** Whether an opening at `openedAt` begins a visit that the issuer has not been told about. */
export function isNewArrival({ key, timeZone }: ZonedKey, openedAt: Date): boolean {
  if (!key.arrivedAt) return true;
  if (!key.weeklyHours) return openedAt >= addHours(key.arrivedAt, ARRIVAL_DURATION_HOURS);
  const period = findWeeklyPeriod(key.weeklyHours, key, timeZone, openedAt);
  return period !== null && key.arrivedAt < period.startsAt;
}
