import type { ErrorResponse } from '@foyer/contracts/common';
import { canOpenDoor } from '@foyer/contracts/door-access';
import { getKeyState, KEY_INVALID_REASON } from '@foyer/contracts/key-state';
import type { DoorRow } from '../doors/doors.tables';
import { DOOR_NOT_ALLOWED } from '../unlock/unlock-request';
import type { KeyHolderPrincipal } from './key-holder.repository';
import { findKeyPeriod } from './key-period';
import type { KeyRow } from './keys.tables';

export function findStateDenial(key: KeyRow, now: Date): ErrorResponse | null {
  const state = getKeyState(key, now);
  if (state === 'active') return null;
  if (state === 'scheduled') return { code: state, reason: 'This key isn’t active yet' };
  return { code: state, reason: KEY_INVALID_REASON };
}

/** The access decision for a key's link and its PIN: the refusal, or null to grant access. */
export function findKeyDenial(
  { key, issuer, timeZone }: KeyHolderPrincipal,
  door: DoorRow,
  now: Date,
): ErrorResponse | null {
  const stateDenial = findStateDenial(key, now);
  if (stateDenial) return stateDenial;
  const period = findKeyPeriod(key, timeZone, now);
  if (!period || now < period.startsAt) {
    return { code: 'outside_hours', reason: 'This key doesn’t work at this time' };
  }
  if (!key.doorIds.includes(door.id) || !canOpenDoor(issuer, door)) {
    return { code: DOOR_NOT_ALLOWED.code, reason: 'This key doesn’t open this door' };
  }
  return null;
}
