import type { KeyWindow } from '@foyer/contracts/key-window';
import { toZonedDate } from '@foyer/contracts/time-format';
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

  const zonedNow = toZonedDate(now, timeZone);
  if (preset === 'today') {
    return { startsAt: currentMinute, endsAt: new Date(endOfDay(zonedNow).getTime()) };
  }

  const sundayEnd = endOfISOWeek(zonedNow);
  const saturdayStart = startOfDay(subDays(sundayEnd, 1));
  return {
    startsAt: new Date(Math.max(saturdayStart.getTime(), currentMinute.getTime())),
    endsAt: new Date(sundayEnd.getTime()),
  };
}
