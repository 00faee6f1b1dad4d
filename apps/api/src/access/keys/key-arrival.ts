import { findWeeklyPeriod } from '@foyer/contracts/weekly-hours';
import { addHours } from 'date-fns/addHours';
import type { AccessEventRow } from '../access-events/access-events.tables';
import type { ZonedKey } from './key-use.repository';

/** Without weekly hours, the openings within this time of an arrival are part of it. */
const ARRIVAL_DURATION_HOURS = 2;

/** Whether `event` is an opening that begins a visit that the issuer has not been told about. */
export function isNewArrival({ key, timeZone }: ZonedKey, event: AccessEventRow): boolean {
  if (event.relayStatus !== 'pulsed') return false;
  if (!key.arrivedAt) return true;
  if (!key.weeklyHours) return event.at >= addHours(key.arrivedAt, ARRIVAL_DURATION_HOURS);
  const period = findWeeklyPeriod(key.weeklyHours, key, timeZone, event.at);
  return period !== null && key.arrivedAt < period.startsAt;
}
