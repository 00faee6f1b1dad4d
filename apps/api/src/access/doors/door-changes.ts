import { isDeepStrictEqual } from 'node:util';
import type { DoorAudience } from '@foyer/contracts/door-access';
import {
  type DoorOverride,
  type DoorRules,
  findActiveOverride,
  getDoorStatus,
  toDoorMode,
} from '@foyer/contracts/door-rules';
import { DEFAULT_DOOR_SETTINGS, MAX_HOLD_DURATION_HOURS } from '@foyer/contracts/door-settings';
import type { SetDoorModeInput, UpdateDoorInput } from '@foyer/contracts/doors';
import { addHours } from 'date-fns/addHours';
import { createConflictError, createFieldError } from '#platform/errors/api-error';
import { canEnforceRules } from '../door-controllers/controller-status';
import type { DoorChanges, DoorWithController } from './doors.repository';
import type { DoorRow } from './doors.tables';

const CONTINUOUS_DUTY_CODE = 'not_continuous_duty';
const CONTINUOUS_DUTY_REASON =
  'Only a door whose lock is rated for continuous duty can be held open';

type AudiencePolicy = Pick<DoorRow, 'audience' | 'building'>;

/** Naming a building without an audience limits the door, rather than leaving it open to all. */
function getRequestedAudience(input: UpdateDoorInput): DoorAudience | undefined {
  return input.audience ?? (input.building ? 'building' : undefined);
}

/** `door` is undefined for a new door. */
export function resolveAudience(input: UpdateDoorInput, door?: AudiencePolicy): AudiencePolicy {
  const audience = getRequestedAudience(input) ?? door?.audience ?? 'all_residents';
  if (audience !== 'building') return { audience, building: null };
  const building = input.building ?? door?.building;
  if (!building) {
    throw createFieldError('building', 'Choose the building whose residents may open this door');
  }
  return { audience, building };
}

/** A lock that is not rated for continuous duty overheats, so it loses its holds with the rating. */
export function resolveHolds(
  input: UpdateDoorInput,
  door?: DoorRow,
): Pick<DoorChanges, 'hold' | 'holdOpenHours'> {
  if (input.isContinuousDuty ?? door?.isContinuousDuty) return {};
  if (input.holdOpenHours?.length) {
    throw createFieldError('holdOpenHours', CONTINUOUS_DUTY_REASON, CONTINUOUS_DUTY_CODE);
  }
  return { hold: null, holdOpenHours: [] };
}

/** Bluetooth entry and holds bypass the API, so the controller has to enforce these rules too. */
function requireCapableController({ controller }: DoorWithController): void {
  if (!controller || canEnforceRules(controller)) return;
  throw createConflictError(
    'controller_outdated',
    'This door’s controller is too old for this setting. Ask the installer to upgrade it first.',
  );
}

function needsCapableController(input: UpdateDoorInput): boolean {
  const { pulseDurationMs = DEFAULT_DOOR_SETTINGS.pulseDurationMs } = input;
  if (pulseDurationMs !== DEFAULT_DOOR_SETTINGS.pulseDurationMs) return true;
  return Boolean(input.openingHours || input.holdOpenHours?.length || input.hasSensor);
}

export function getSettingChanges(door: DoorWithController, input: UpdateDoorInput): DoorChanges {
  if (needsCapableController(input)) requireCapableController(door);
  const { holdOpenHours = door.holdOpenHours } = input;
  const isSameSchedule = isDeepStrictEqual(holdOpenHours, door.holdOpenHours);
  return {
    ...input,
    ...resolveAudience(input, door),
    ...resolveHolds(input, door),
    holdSuspension: isSameSchedule ? door.holdSuspension : null,
  };
}

/** Ends a manual hold, and the current period of the weekly schedule. */
function getHoldEndChanges(door: DoorRules, now: Date): DoorChanges {
  const status = getDoorStatus({ ...door, hold: null, closure: null, lockdown: null }, now);
  if (status.state !== 'held_open') return { hold: null };
  return { hold: null, holdSuspension: { endsAt: status.endsAt, note: null } };
}

/** A closure is kept, so that ending the lockdown of all doors does not reopen a closed one. */
export function getLockdownChanges(
  door: DoorRules,
  lockdown: DoorOverride,
  now: Date,
): DoorChanges {
  return { ...getHoldEndChanges(door, now), lockdown };
}

/** A door that is added while every other one is locked down starts locked down too. */
export function findInheritedLockdown(
  otherDoors: Pick<DoorRow, 'lockdown'>[],
  now: Date,
): DoorOverride | null {
  const lockdowns = otherDoors.map(({ lockdown }) => findActiveOverride(lockdown, now));
  if (lockdowns.includes(null)) return null;
  return lockdowns[0] ?? null;
}

function validateHold(door: DoorWithController, { endsAt }: DoorOverride, now: Date): void {
  if (!door.isContinuousDuty)
    throw createConflictError(CONTINUOUS_DUTY_CODE, CONTINUOUS_DUTY_REASON);
  if (!endsAt) throw createFieldError('endsAt', 'Choose when the door locks again');
  if (new Date(endsAt) > addHours(now, MAX_HOLD_DURATION_HOURS)) {
    throw createFieldError(
      'endsAt',
      `A door can be held open for at most ${MAX_HOLD_DURATION_HOURS} hours`,
    );
  }
}

export function getModeChanges(
  door: DoorWithController,
  input: SetDoorModeInput,
  now: Date,
): DoorChanges {
  const currentMode = toDoorMode(getDoorStatus(door, now));
  // The requested mode is accepted too, so that a request whose response was lost can be repeated.
  if (input.expectedMode && ![input.expectedMode, input.mode].includes(currentMode)) {
    throw createConflictError(
      'mode_changed',
      'This door has just changed. Check it and try again.',
    );
  }
  if (currentMode === 'locked_down' && (input.mode === 'held_open' || input.mode === 'closed')) {
    throw createConflictError('locked_down', 'End this door’s lockdown first');
  }
  const endsAt = input.endsAt ? new Date(input.endsAt) : null;
  if (endsAt && endsAt <= now) throw createFieldError('endsAt', 'This time has already passed');
  const override = { endsAt: endsAt?.toISOString() ?? null, note: input.note || null };

  switch (input.mode) {
    case 'normal':
      return { ...getHoldEndChanges(door, now), closure: null, lockdown: null };
    case 'held_open':
      validateHold(door, override, now);
      requireCapableController(door);
      return { hold: override, closure: null, lockdown: null };
    case 'closed':
      requireCapableController(door);
      return { hold: null, closure: override, lockdown: null };
    case 'locked_down':
      return getLockdownChanges(door, override, now);
  }
}
