import type { KeyWindow } from '@foyer/contracts/key-window';
import { findWeeklyPeriod } from '@foyer/contracts/weekly-hours';
import type { KeyRow } from './keys.tables';

/** The current or next interval in which a valid key opens doors, or null if none is left. */
export function findKeyPeriod(key: KeyRow, timeZone: string, now: Date): KeyWindow | null {
  const window = { startsAt: key.startsAt, endsAt: key.usedAt ?? key.endsAt };
  return key.weeklyHours ? findWeeklyPeriod(key.weeklyHours, window, timeZone, now) : window;
}
