import type { ErrorResponse } from '@foyer/contracts/common';
import { canOpenDoor } from '@foyer/contracts/door-access';
import { getKeyState, KEY_INVALID_REASON } from '@foyer/contracts/key-state';
import type { DoorRow } from '../doors/doors.tables';
import { DOOR_NOT_ALLOWED } from '../unlock/unlock-request';
import type { KeyHolderPrincipal } from './key-holder.repository';

/** The access decision for a key: the refusal, or null to grant access. */
export function findKeyDenial(
  { key, issuer }: KeyHolderPrincipal,
  door: DoorRow,
  now: Date,
): ErrorResponse | null {
  const state = getKeyState(key, now);
  if (state === 'scheduled') return { code: state, reason: 'This key isn’t active yet' };
  if (state !== 'active') return { code: state, reason: KEY_INVALID_REASON };
  if (!key.doorIds.includes(door.id) || !canOpenDoor(issuer, door)) {
    return { code: DOOR_NOT_ALLOWED.code, reason: 'This key doesn’t open this door' };
  }
  return null;
}
