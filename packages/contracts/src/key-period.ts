import type { KeyWindow } from './key-window';
import { findWeeklyPeriod, type WeeklyHours } from './weekly-hours';

export interface KeySchedule extends KeyWindow {
  usedAt: Date | null;
  weeklyHours: WeeklyHours | null;
}

/** The current or next interval in which a valid key opens doors, or null if none is left. */
export function findKeyPeriod(key: KeySchedule, timeZone: string, now: Date): KeyWindow | null {
  const window = { startsAt: key.startsAt, endsAt: key.usedAt ?? key.endsAt };
  return key.weeklyHours ? findWeeklyPeriod(key.weeklyHours, window, timeZone, now) : window;
}
