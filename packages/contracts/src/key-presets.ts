import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { addHours } from 'date-fns/addHours';
import { endOfDay } from 'date-fns/endOfDay';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import type { Door } from './doors';
import { getLatestKeyEnd, type KeyWindow, type WindowLimit } from './key-window';
import type { KeyFields } from './keys';
import { fromWallClock, toWallClock } from './wall-clock';

/** The API checks a renewal against its own clock, which a device's may be ahead of. */
const CLOCK_TOLERANCE_MINUTES = 5;

export const KEY_PRESETS = [
  { value: 'two_hours', label: /* i18n */ '2 hours' },
  { value: 'today', label: /* i18n */ 'Today' },
  { value: 'weekend', label: /* i18n */ 'This weekend' },
] as const;

/** A window that is relative to the key's creation. */
export type WindowPreset = (typeof KEY_PRESETS)[number]['value'] | Duration;

type IsoWindow = Record<keyof KeyWindow, string>;

/** Days are those of `timeZone`. A weekend that has begun starts now. */
export function getPresetWindow(preset: WindowPreset, timeZone: string, now: Date): KeyWindow {
  const currentMinute = startOfMinute(now);
  if (preset === 'two_hours')
    return { startsAt: currentMinute, endsAt: addHours(currentMinute, 2) };

  const wallClock = toWallClock(currentMinute, timeZone);
  if (typeof preset === 'object') {
    return { startsAt: currentMinute, endsAt: fromWallClock(add(wallClock, preset), timeZone) };
  }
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

export function toIsoWindow({ startsAt, endsAt }: KeyWindow): IsoWindow {
  return { startsAt: startsAt.toISOString(), endsAt: endsAt.toISOString() };
}

/** Adds the key's own length, within `limit`. Returns null if the key cannot be extended. */
export function suggestRenewalEnd(
  key: KeyFields,
  timeZone: string,
  now: Date,
  limit: WindowLimit,
): Date | null {
  if (key.revokedAt || key.usedAt) return null;
  const lengthMs = Date.parse(key.endsAt) - Date.parse(key.startsAt);
  const limitStart = startOfMinute(subMinutes(now, CLOCK_TOLERANCE_MINUTES));
  const endsAt = min([
    startOfMinute(max([key.endsAt, now]).getTime() + lengthMs),
    getLatestKeyEnd(limitStart, timeZone, limit),
  ]);
  return endsAt > new Date(key.endsAt) ? endsAt : null;
}

/** The way from the street to the units: the first gate, the first shared entrance, and buildings' own. */
export function listEntryDoors(doors: Door[]): Door[] {
  const sharedDoors = doors.filter(({ audience }) => audience === 'all_residents');
  return doors
    .filter(({ kind }) => kind === 'gate' || kind === 'entrance')
    .filter(
      (door) =>
        door.audience === 'building' || door === sharedDoors.find(({ kind }) => kind === door.kind),
    );
}

/** The way to a unit in `building`. Staff who live there also have the other buildings' doors. */
export function listDefaultKeyDoors(doors: Door[], building: string | undefined): Door[] {
  if (doors.length === 1) return doors;
  return listEntryDoors(doors).filter((door) => !door.building || door.building === building);
}
