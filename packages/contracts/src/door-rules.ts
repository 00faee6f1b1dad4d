import { millisecondsInDay } from 'date-fns/constants';
import { findInterval, type Interval, mergeIntervals, subtractIntervals } from './intervals';
import { findWeeklyPeriod, type WeeklyHours } from './weekly-hours';

/** More than two weeks, because daylight saving can skip a weekly period once. */
const STATUS_WINDOW_MS = 15 * millisecondsInDay;

export const DOOR_MODES = ['normal', 'held_open', 'closed', 'locked_down'] as const;
export type DoorMode = (typeof DOOR_MODES)[number];

/** Applies from the moment it is stored until `endsAt`, or indefinitely if that is null. */
export interface DoorOverride {
  endsAt: string | null;
  note: string | null;
}

/** Everything that decides when a door opens. Each override outlasts those that outrank it. */
export interface DoorRules {
  /** The community's time zone, in which all weekly hours apply. */
  timeZone: string;
  /** null means always. */
  openingHours: WeeklyHours[] | null;
  holdOpenHours: WeeklyHours[];
  hold: DoorOverride | null;
  /** Cancels the rest of one period of holdOpenHours. */
  holdSuspension: DoorOverride | null;
  closure: DoorOverride | null;
  lockdown: DoorOverride | null;
}

interface ResolvedDoorRules {
  /** The door opens only if isExemptFromLockdown. */
  lockdownIntervals: Interval[];
  /** A closure, or the time outside opening hours. The door opens only if isExemptFromHours. */
  closedIntervals: Interval[];
  /** The lock stays released. These overlap neither of the other lists. */
  holdIntervals: Interval[];
}

export interface DoorStatus {
  state: DoorMode | 'outside_hours';
  /** null when the state has no known end. */
  endsAt: string | null;
  note: string | null;
}

function resolveWeeklyHours(periods: WeeklyHours[], timeZone: string, range: Interval): Interval[] {
  const window = { startsAt: new Date(range.startMs), endsAt: new Date(range.endMs) };
  const intervals: Interval[] = [];
  for (const hours of periods) {
    let period = findWeeklyPeriod(hours, window, timeZone, window.startsAt);
    while (period) {
      intervals.push({ startMs: period.startsAt.getTime(), endMs: period.endsAt.getTime() });
      period = findWeeklyPeriod(hours, window, timeZone, period.endsAt);
    }
  }
  return mergeIntervals(intervals);
}

function resolveOverride(override: DoorOverride | null, range: Interval): Interval[] {
  if (!override) return [];
  const endMs = override.endsAt ? Math.min(Date.parse(override.endsAt), range.endMs) : range.endMs;
  return endMs > range.startMs ? [{ startMs: range.startMs, endMs }] : [];
}

/** Converts `rules` to sorted UTC intervals within `range`, which must not start in the past. */
export function resolveDoorRules(rules: DoorRules, range: Interval): ResolvedDoorRules {
  const { timeZone, openingHours, holdOpenHours } = rules;
  const lockdownIntervals = resolveOverride(rules.lockdown, range);
  const closureIntervals = resolveOverride(rules.closure, range);

  const scheduledHolds = subtractIntervals(
    resolveWeeklyHours(holdOpenHours, timeZone, range),
    resolveOverride(rules.holdSuspension, range),
  );
  const holdIntervals = subtractIntervals(
    mergeIntervals([...scheduledHolds, ...resolveOverride(rules.hold, range)]),
    [...lockdownIntervals, ...closureIntervals],
  );

  const openIntervals = openingHours ? resolveWeeklyHours(openingHours, timeZone, range) : [range];
  const closedIntervals = mergeIntervals([
    ...closureIntervals,
    ...subtractIntervals([range], [...openIntervals, ...holdIntervals]),
  ]);
  return { lockdownIntervals, closedIntervals, holdIntervals };
}

export function findActiveOverride(override: DoorOverride | null, now: Date): DoorOverride | null {
  return override?.endsAt && new Date(override.endsAt) <= now ? null : override;
}

export function getDoorStatus(rules: DoorRules, now: Date): DoorStatus {
  const lockdown = findActiveOverride(rules.lockdown, now);
  if (lockdown) return { state: 'locked_down', ...lockdown };
  const closure = findActiveOverride(rules.closure, now);
  if (closure) return { state: 'closed', ...closure };

  const range = { startMs: now.getTime(), endMs: now.getTime() + STATUS_WINDOW_MS };
  const { holdIntervals, closedIntervals } = resolveDoorRules(rules, range);
  const holdInterval = findInterval(holdIntervals, range.startMs);
  const interval = holdInterval ?? findInterval(closedIntervals, range.startMs);
  if (!interval) return { state: 'normal', endsAt: null, note: null };
  return {
    state: holdInterval ? 'held_open' : 'outside_hours',
    endsAt: interval.endMs < range.endMs ? new Date(interval.endMs).toISOString() : null,
    note: findActiveOverride(rules.hold, now)?.note ?? null,
  };
}

/** Opening hours belong to a door's normal mode. */
export function toDoorMode({ state }: DoorStatus): DoorMode {
  return state === 'outside_hours' ? 'normal' : state;
}
