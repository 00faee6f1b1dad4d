import type { ErrorResponse } from './common';
import {
  type DoorAccessPolicy,
  isCurrentMember,
  isEntitledToDoor,
  type MemberAccess,
} from './door-access';
import { findKeyPeriod, type KeySchedule } from './key-period';
import { getKeyState, isValidKeyState, KEY_INVALID_REASON, type KeyState } from './key-state';
import { hasMovedIn, hasMovedOut, NOT_MOVED_IN } from './membership-period';

/** Whether one device takes part in a call, or why it does not. */
export type CallParticipation = 'active' | 'not_called' | 'ended' | 'answered_elsewhere';

interface IssuedKey {
  key: KeySchedule & { doorIds: string[]; delivery: boolean; revokedAt: Date | null };
  issuer: MemberAccess;
  /** The community's time zone, in which the key's weekly hours apply. */
  timeZone: string;
}

/** Who asks for a door. It holds facts only, and decideAccess draws every conclusion. */
export type AccessSubject =
  | { kind: 'member'; member: MemberAccess }
  | { kind: 'call'; member: MemberAccess; participation: CallParticipation }
  | ({ kind: 'key' } & IssuedKey);

interface AccessRequest {
  subject: AccessSubject;
  door: DoorAccessPolicy;
  now: Date;
}

interface AccessDecision {
  /** null when access is granted. */
  denial: ErrorResponse | null;
}

export const DOOR_NOT_ALLOWED: ErrorResponse = {
  code: 'door_not_allowed',
  reason: 'You don’t have access to this door',
};

export const DENIAL_BY_KEY_STATE: Record<KeyState, ErrorResponse | null> = {
  active: null,
  scheduled: { code: 'scheduled', reason: 'This key isn’t active yet' },
  used: { code: 'used', reason: KEY_INVALID_REASON },
  expired: { code: 'expired', reason: KEY_INVALID_REASON },
  revoked: { code: 'revoked', reason: KEY_INVALID_REASON },
};

export const DENIAL_BY_CALL_PARTICIPATION: Record<CallParticipation, ErrorResponse | null> = {
  active: null,
  not_called: { code: 'not_found', reason: 'This call could not be found' },
  ended: { code: 'call_ended', reason: 'This call has ended' },
  answered_elsewhere: {
    code: 'answered_elsewhere',
    reason: 'This call was answered on another device',
  },
};

/** A key ends with its issuer's membership, whether or not its revokedAt has been set. */
export function getIssuedKeyState({ key, issuer }: IssuedKey, now: Date): KeyState {
  const state = getKeyState(key, now);
  const hasIssuerLeft = !isCurrentMember(issuer) || hasMovedOut(issuer, now);
  return isValidKeyState(state) && hasIssuerLeft ? 'revoked' : state;
}

function findMemberDenial(
  member: MemberAccess,
  door: DoorAccessPolicy,
  now: Date,
): ErrorResponse | null {
  if (!hasMovedIn(member, now)) return NOT_MOVED_IN;
  return isEntitledToDoor(member, door) && !hasMovedOut(member, now) ? null : DOOR_NOT_ALLOWED;
}

function findKeyDenial(
  issuedKey: IssuedKey,
  door: DoorAccessPolicy,
  now: Date,
): ErrorResponse | null {
  const { key, issuer, timeZone } = issuedKey;
  const stateDenial = DENIAL_BY_KEY_STATE[getIssuedKeyState(issuedKey, now)];
  if (stateDenial) return stateDenial;
  const period = findKeyPeriod(key, timeZone, now);
  if (!period || now < period.startsAt) {
    return { code: 'outside_hours', reason: 'This key doesn’t work at this time' };
  }
  if (!key.doorIds.includes(door.id) || findMemberDenial(issuer, door, now)) {
    return { code: DOOR_NOT_ALLOWED.code, reason: 'This key doesn’t open this door' };
  }
  return null;
}

/** The API's only decision on whether `subject` may open `door` at `now`. */
export function decideAccess({ subject, door, now }: AccessRequest): AccessDecision {
  switch (subject.kind) {
    case 'member':
      return { denial: findMemberDenial(subject.member, door, now) };
    case 'call': {
      const callDenial = DENIAL_BY_CALL_PARTICIPATION[subject.participation];
      return { denial: callDenial ?? findMemberDenial(subject.member, door, now) };
    }
    case 'key':
      return { denial: findKeyDenial(subject, door, now) };
  }
}
