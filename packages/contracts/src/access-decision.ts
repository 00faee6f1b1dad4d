import type { Denial } from './denial';
import {
  type DoorAccessPolicy,
  isCurrentMember,
  isEntitledToDoor,
  isExemptFromHours,
  isExemptFromLockdown,
  isResidentDoor,
  type MemberAccess,
} from './door-access';
import { type DoorRules, getDoorStatus } from './door-rules';
import { createDoorStatusMessage } from './door-status-text';
import { findKeyPeriod, getKeyState, type KeySchedule } from './key-period';
import { isValidKeyState, type KeyState } from './key-state';
import { hasMovedIn, hasMovedOut, NOT_MOVED_IN } from './membership-period';

/** Whether one device takes part in a call, or why it does not. */
export type CallParticipation = 'active' | 'not_called' | 'ended' | 'answered_elsewhere';

interface KeyDoors {
  doorIds: string[];
  /** The doors of a pass that were managers-only when it was issued. */
  restrictedDoorIds: string[];
}

interface IssuedKey {
  key: KeySchedule & KeyDoors & { singleUse: boolean; delivery: boolean; revokedAt: Date | null };
  /** null for a pass, which belongs to the community. */
  issuer: MemberAccess | null;
  /** The community's time zone, in which the key's weekly hours apply. */
  timeZone: string;
}

/** Who asks for a door. It holds facts only, and decideAccess draws every conclusion. */
export type AccessSubject =
  | { kind: 'member'; member: MemberAccess }
  | { kind: 'call'; member: MemberAccess; participation: CallParticipation }
  | ({ kind: 'key' } & IssuedKey);

export interface KeyDoorPolicy extends DoorAccessPolicy {
  isShareable: boolean;
}

interface AccessRequest {
  subject: AccessSubject;
  door: KeyDoorPolicy & DoorRules;
  now: Date;
}

interface AccessDecision {
  /** null when access is granted. */
  denial: Denial | null;
}

export const DOOR_NOT_ALLOWED: Denial = {
  code: 'door_not_allowed',
  reason: /* i18n */ {
    id: 'denial.door_not_allowed',
    message: 'You don’t have access to this door',
  },
};

const INVALID_KEY_MESSAGE = /* i18n */ {
  id: 'denial.key_invalid',
  message: 'This key is no longer valid',
};

export const DENIAL_BY_KEY_STATE: Record<KeyState, Denial | null> = {
  active: null,
  scheduled: {
    code: 'scheduled',
    reason: /* i18n */ { id: 'denial.key_scheduled', message: 'This key isn’t active yet' },
  },
  used: { code: 'used', reason: INVALID_KEY_MESSAGE },
  expired: { code: 'expired', reason: INVALID_KEY_MESSAGE },
  revoked: { code: 'revoked', reason: INVALID_KEY_MESSAGE },
};

export const DENIAL_BY_CALL_PARTICIPATION: Record<CallParticipation, Denial | null> = {
  active: null,
  not_called: {
    code: 'not_found',
    reason: /* i18n */ { id: 'denial.call_not_found', message: 'This call could not be found' },
  },
  ended: {
    code: 'call_ended',
    reason: /* i18n */ { id: 'denial.call_ended', message: 'This call has ended' },
  },
  answered_elsewhere: {
    code: 'answered_elsewhere',
    reason: /* i18n */ {
      id: 'denial.answered_elsewhere',
      message: 'This call was answered on another device',
    },
  },
};

const DENIAL_CODE_BY_DOOR_STATE = {
  outside_hours: 'outside_opening_hours',
  closed: 'door_closed',
  locked_down: 'locked_down',
};

/** Whether a denial is due to the door's hours or mode, and so the subject's rights are in order. */
export function isDoorRuleDenial(code: string): boolean {
  return Object.values(DENIAL_CODE_BY_DOOR_STATE).includes(code);
}

/** Why the door's hours or mode deny `member`. A guest is passed as null, and has no exemption. */
export function findDoorRuleDenial(
  member: MemberAccess | null,
  door: DoorRules,
  now: Date,
): Denial | null {
  const status = getDoorStatus(door, now);
  if (status.state === 'normal' || status.state === 'held_open') return null;
  const isExempt = status.state === 'locked_down' ? isExemptFromLockdown : isExemptFromHours;
  if (member && isExempt(member)) return null;
  return {
    code: DENIAL_CODE_BY_DOOR_STATE[status.state],
    reason: createDoorStatusMessage(status, door.timeZone, now),
  };
}

/** A resident's guest has no exemption. A pass is denied only by a lockdown. */
export function findKeyRuleDenial(
  { issuer }: Pick<IssuedKey, 'issuer'>,
  door: DoorRules,
  now: Date,
): Denial | null {
  const denial = findDoorRuleDenial(null, door, now);
  return issuer || denial?.code === DENIAL_CODE_BY_DOOR_STATE.locked_down ? denial : null;
}

/** A pass loses a door that is restricted to managers after the pass was issued. */
export function isPassDoor(pass: KeyDoors, door: DoorAccessPolicy): boolean {
  return (isResidentDoor(door) ? pass.doorIds : pass.restrictedDoorIds).includes(door.id);
}

/** A resident's key loses a door when its issuer does, and when the door stops being shareable. */
export function isKeyDoor({ key, issuer }: IssuedKey, door: KeyDoorPolicy): boolean {
  if (!issuer) return isPassDoor(key, door);
  return key.doorIds.includes(door.id) && door.isShareable && isEntitledToDoor(issuer, door);
}

export function hasIssuerLeft({ issuer }: Pick<IssuedKey, 'issuer'>, now: Date): boolean {
  if (!issuer) return false;
  const hasLeftUnit = hasMovedOut({ endsAt: issuer.residencyEndsAt ?? null }, now);
  return !isCurrentMember(issuer) || hasMovedOut(issuer, now) || hasLeftUnit;
}

/** A resident's key ends with their membership, whether or not its revokedAt has been set. */
export function getIssuedKeyState(issuedKey: IssuedKey, now: Date): KeyState {
  const state = getKeyState(issuedKey.key, issuedKey.timeZone, now);
  return isValidKeyState(state) && hasIssuerLeft(issuedKey, now) ? 'revoked' : state;
}

function findMemberDenial(member: MemberAccess, door: DoorAccessPolicy, now: Date): Denial | null {
  if (!hasMovedIn(member, now)) return NOT_MOVED_IN;
  return isEntitledToDoor(member, door) && !hasMovedOut(member, now) ? null : DOOR_NOT_ALLOWED;
}

function findKeyDenial(issuedKey: IssuedKey, door: KeyDoorPolicy, now: Date): Denial | null {
  const { key, issuer, timeZone } = issuedKey;
  const stateDenial = DENIAL_BY_KEY_STATE[getIssuedKeyState(issuedKey, now)];
  if (stateDenial) return stateDenial;
  const period = findKeyPeriod(key, timeZone, now);
  if (!period || now < period.startsAt) {
    return {
      code: 'outside_hours',
      reason: /* i18n */ {
        id: 'denial.key_outside_hours',
        message: 'This key doesn’t work at this time',
      },
    };
  }
  if (!isKeyDoor(issuedKey, door) || (issuer && !hasMovedIn(issuer, now))) {
    return {
      code: DOOR_NOT_ALLOWED.code,
      reason: /* i18n */ {
        id: 'denial.key_door_not_allowed',
        message: 'This key doesn’t open this door',
      },
    };
  }
  return null;
}

function findSubjectDenial({ subject, door, now }: AccessRequest): Denial | null {
  switch (subject.kind) {
    case 'member':
      return findMemberDenial(subject.member, door, now);
    case 'call': {
      const callDenial = DENIAL_BY_CALL_PARTICIPATION[subject.participation];
      return callDenial ?? findMemberDenial(subject.member, door, now);
    }
    case 'key':
      return findKeyDenial(subject, door, now);
  }
}

function findRuleDenial({ subject, door, now }: AccessRequest): Denial | null {
  return subject.kind === 'key'
    ? findKeyRuleDenial(subject, door, now)
    : findDoorRuleDenial(subject.member, door, now);
}

/** The API's only decision on whether `subject` may open `door` at `now`. */
export function decideAccess(request: AccessRequest): AccessDecision {
  return { denial: findSubjectDenial(request) ?? findRuleDenial(request) };
}
