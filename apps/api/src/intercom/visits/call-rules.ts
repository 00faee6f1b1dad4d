import { CALL_DISCONNECT_TIMEOUT_MS } from '@foyer/contracts/call-timing';
import type { KioskCall } from '@foyer/contracts/visits';
import {
  type ApiError,
  createConflictError,
  createNotFoundError,
} from '#platform/errors/api-error';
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

/** Why the member's device may not answer the call or open its door, or null if it may. */
export function findAnswerDenial(
  { visit, recipientState }: MemberVisit,
  member: MemberPrincipal,
  now: Date,
): ApiError | null {
  if (!recipientState) return createNotFoundError('call');
  if (recipientState !== 'called' || !isCallInProgress(visit, now)) {
    return createConflictError('call_ended', 'This call has ended');
  }
  if (!isSessionInCall(visit, member.sessionId, now)) {
    return createConflictError('answered_elsewhere', 'This call was answered on another device');
  }
  return null;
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
