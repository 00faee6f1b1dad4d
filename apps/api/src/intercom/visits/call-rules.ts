import {
  type CallParticipation,
  DENIAL_BY_CALL_PARTICIPATION,
} from '@foyer/contracts/access-decision';
import { CALL_DISCONNECT_TIMEOUT_MS } from '@foyer/contracts/call-timing';
import type { KioskCall } from '@foyer/contracts/visits';
import { HttpStatus } from '@nestjs/common';
import { ApiError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import type { MemberVisit, Recipient } from './recipients.repository';
import type { VisitWithKiosk } from './visits.repository';
import type { VisitRow } from './visits.tables';

export interface Call {
  visit: VisitWithKiosk;
  recipients: Recipient[];
}

/** Compares expiresAt itself, so that a timeout holds before CallTimeoutsService records it. */
export function isCallInProgress(visit: VisitRow, now: Date): boolean {
  return visit.endedAt === null && now < visit.expiresAt;
}

/** For a session of a called resident: every one takes part while ringing, then only the winner. */
export function isSessionInCall(visit: VisitRow, sessionId: string, now: Date): boolean {
  if (!isCallInProgress(visit, now)) return false;
  return visit.callState === 'ringing' || visit.answeringSessionId === sessionId;
}

export function isCallOverdue(visit: VisitRow, now: Date): boolean {
  const hasLostParticipant = [visit.kioskSeenAt, visit.residentSeenAt].some(
    (seenAt) => seenAt !== null && now.getTime() - seenAt.getTime() >= CALL_DISCONNECT_TIMEOUT_MS,
  );
  return hasLostParticipant || now >= visit.expiresAt;
}

export function getCalledRecipients({ recipients }: Call): Recipient[] {
  return recipients.filter((recipient) => recipient.state === 'called');
}

export function findRecipient({ recipients }: Call, membershipId: string): Recipient | undefined {
  return recipients.find((recipient) => recipient.membershipId === membershipId);
}

export function getCallParticipation(
  { visit, recipientState }: MemberVisit,
  member: MemberPrincipal,
  now: Date,
): CallParticipation {
  if (!recipientState) return 'not_called';
  if (recipientState !== 'called' || !isCallInProgress(visit, now)) return 'ended';
  return isSessionInCall(visit, member.sessionId, now) ? 'active' : 'answered_elsewhere';
}

/** Why the member's device may not answer the call, or null if it may. */
export function findAnswerDenial(
  memberVisit: MemberVisit,
  member: MemberPrincipal,
  now: Date,
): ApiError | null {
  const participation = getCallParticipation(memberVisit, member, now);
  const denial = DENIAL_BY_CALL_PARTICIPATION[participation];
  const statusCode = participation === 'not_called' ? HttpStatus.NOT_FOUND : HttpStatus.CONFLICT;
  return denial && new ApiError(statusCode, denial);
}

function getKioskCallStatus({ callState, hasRung, endedAt }: VisitRow): KioskCall['status'] {
  if (callState === 'answered') return endedAt ? 'ended' : 'connected';
  if (!endedAt) return 'calling';
  return callState === 'missed' && hasRung ? 'no_answer' : 'unavailable';
}

export function toKioskCall(visit: VisitRow): KioskCall {
  return {
    visitId: visit.id,
    status: getKioskCallStatus(visit),
    answeringPeerId: visit.answeringSessionId,
  };
}
