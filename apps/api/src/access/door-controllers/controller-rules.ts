import type { ControllerRules } from '@foyer/contracts/controller-rules';
import { isExemptFromHours, isExemptFromLockdown } from '@foyer/contracts/door-access';
import { type DoorRules, resolveDoorRules } from '@foyer/contracts/door-rules';
import { type Interval, mergeIntervals } from '@foyer/contracts/intervals';
import type { PermissionHolder } from '@foyer/contracts/permissions';
import { millisecondsInDay } from 'date-fns/constants';
import type { DoorRow } from '../doors/doors.tables';
import { createDigest } from './create-digest';

/** The longest outage through which a controller applies the exact rules. */
const RESOLVED_DURATION_MS = 35 * millisecondsInDay;

interface StaffMember extends PermissionHolder {
  id: string;
}

export function resolveControllerRules(
  door: DoorRules & Pick<DoorRow, 'rulesVersion' | 'pulseDurationMs' | 'hasSensor'>,
  staff: StaffMember[],
  now: Date,
): ControllerRules {
  // The range moves once a day, so that a controller rewrites its file no more often.
  const startMs = now.getTime() - (now.getTime() % millisecondsInDay);
  const endMs = startMs + millisecondsInDay + RESOLVED_DURATION_MS;
  const resolvedRules = resolveDoorRules(door, { startMs, endMs });

  /** After the range, a restriction that may still apply is in force without interruption. */
  function extendRestriction(intervals: Interval[], isRecurring: boolean): Interval[] {
    if (!isRecurring && intervals.at(-1)?.endMs !== endMs) return intervals;
    return mergeIntervals([...intervals, { startMs: endMs, endMs: Number.MAX_SAFE_INTEGER }]);
  }

  const restrictions: ControllerRules['restrictions'] = [
    {
      code: 'locked_down',
      intervals: extendRestriction(resolvedRules.lockdownIntervals, false),
      exemptMembershipIds: staff.filter(isExemptFromLockdown).map(({ id }) => id),
    },
    {
      code: 'door_closed',
      intervals: extendRestriction(resolvedRules.closedIntervals, door.openingHours !== null),
      exemptMembershipIds: staff.filter(isExemptFromHours).map(({ id }) => id),
    },
  ];
  const fields = {
    rulesVersion: door.rulesVersion,
    pulseDurationMs: door.pulseDurationMs,
    hasSensor: door.hasSensor,
    restrictions: restrictions.filter(({ intervals }) => intervals.length > 0),
    holdIntervals: resolvedRules.holdIntervals,
  };
  return { ...fields, digest: createDigest(fields) };
}
