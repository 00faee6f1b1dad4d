import type { KeyWindow } from '@foyer/contracts/key-window';
import { fromWallClock, toWallClock } from '@foyer/contracts/wall-clock';
import { addHours } from 'date-fns/addHours';
import { endOfDay } from 'date-fns/endOfDay';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { subDays } from 'date-fns/subDays';

export const KEY_PRESETS = [
  { value: 'two_hours', label: '2 hours' },
  { value: 'today', label: 'Today' },
  { value: 'weekend', label: 'This weekend' },
] as const;
export type KeyPreset = (typeof KEY_PRESETS)[number]['value'];

/** Days are those of `timeZone`. A weekend that has begun starts now. */
export function getPresetWindow(preset: KeyPreset, timeZone: string, now: Date): KeyWindow {
  const currentMinute = startOfMinute(now);
  if (preset === 'two_hours')
    return { startsAt: currentMinute, endsAt: addHours(currentMinute, 2) };

  const wallClock = toWallClock(now, timeZone);
  if (preset === 'today') {
    return { startsAt: currentMinute, endsAt: fromWallClock(endOfDay(wallClock), timeZone) };
  }

  const sundayEnd = endOfISOWeek(wallClock);
  const weekendStartsAt = fromWallClock(startOfDay(subDays(sundayEnd, 1)), timeZone);
  return {
    startsAt: new Date(Math.max(weekendStartsAt.getTime(), currentMinute.getTime())),
    endsAt: fromWallClock(sundayEnd, timeZone),
  };
}
