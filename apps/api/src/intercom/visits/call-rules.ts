import {
  type CallParticipation,
  DENIAL_BY_CALL_PARTICIPATION,
} from '@foyer/contracts/access-decision';
import { CALL_DISCONNECT_TIMEOUT_MS } from '@foyer/contracts/call-timing';
import type { Denial } from '@foyer/contracts/denial';
import type { RingChannelName } from '@foyer/contracts/ring-settings';
import { UNAUTHENTICATED_CODE } from '@foyer/contracts/sockets';
import type { KioskCall } from '@foyer/contracts/visits';
import { HttpStatus } from '@nestjs/common';
import { ApiError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import type { MemberVisit, Participant, Recipient } from './recipients.repository';
import type { VisitWithKiosk } from './visits.repository';
import type { VisitRow } from './visits.tables';

export interface Call {
  visit: VisitWithKiosk;
  recipients: Recipient[];
}

/** A member who acts in a call through one participant: a session, a link or a telephone. */
export interface CallActor {
  visitId: string;
  participantId: string;
  member: Omit<MemberPrincipal, 'sessionId'>;
}

/** Compares expiresAt itself, so that a timeout holds before CallTimeoutsService records it. */
function isCallInProgress(visit: VisitRow, now: Date): boolean {
  return visit.endedAt === null && now < visit.expiresAt;
}

export function isCallRinging(visit: VisitRow, now: Date): boolean {
  return visit.callState === 'ringing' && isCallInProgress(visit, now);
}

/** For a called recipient's participants: every one takes part while ringing, then only the winner. */
export function isParticipantInCall(visit: VisitRow, participantId: string, now: Date): boolean {
  if (!isCallInProgress(visit, now)) return false;
  return visit.callState === 'ringing' || visit.answeringParticipantId === participantId;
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

export function getActiveParticipants(call: Call, now: Date): Participant[] {
  return getCalledRecipients(call)
    .flatMap((recipient) => recipient.participants)
    .filter(({ id }) => isParticipantInCall(call.visit, id, now));
}

export function getParticipantIds(participants: Participant[], channel: RingChannelName): string[] {
  return participants.filter((participant) => participant.channel === channel).map(({ id }) => id);
}

export function getCallParticipation(
  { visit, recipientState }: MemberVisit,
  participantId: string,
  now: Date,
): CallParticipation {
  if (!recipientState) return 'not_called';
  if (recipientState !== 'called' || !isCallInProgress(visit, now)) return 'ended';
  return isParticipantInCall(visit, participantId, now) ? 'active' : 'answered_elsewhere';
}

/** Why the participant may not answer the call, or null if it may. */
export function findAnswerDenial(
  memberVisit: MemberVisit,
  participantId: string,
  now: Date,
): Denial | null {
  return DENIAL_BY_CALL_PARTICIPATION[getCallParticipation(memberVisit, participantId, now)];
}

export const SIGNED_OUT: Denial = {
  code: UNAUTHENTICATED_CODE,
  reason: /* i18n */ { id: 'denial.signed_out', message: 'Sign in to continue' },
};

export function createAnswerError(denial: Denial): ApiError {
  if (denial === SIGNED_OUT) return new ApiError(HttpStatus.UNAUTHORIZED, denial);
  const isNotCalled = denial === DENIAL_BY_CALL_PARTICIPATION.not_called;
  return new ApiError(isNotCalled ? HttpStatus.NOT_FOUND : HttpStatus.CONFLICT, denial);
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
    answeringPeerId: visit.answeringParticipantId,
  };
}
