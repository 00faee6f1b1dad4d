import { randomUUID } from 'node:crypto';
import type { AccessEvent, AccessMethod, RelayStatus } from '@foyer/contracts/access-events';
import type { Denial } from '@foyer/contracts/denial';
import { getOpenDurationMs } from '@foyer/contracts/unlock-timing';
import { toStoredMessage } from '#platform/languages/stored-message';
import type { AccessEventRow } from './access-events.tables';

/** Whom the access log names for an attempt. */
export type AccessActor = Partial<
  Pick<AccessEventRow, 'userId' | 'membershipId' | 'unitId' | 'keyId' | 'visitId'>
>;

export interface AccessAttempt {
  /** Set when the controller has chosen the id. */
  eventId?: string;
  requestId: string;
  at: Date;
  door: { id: string; communityId: string; pulseDurationMs: number };
  method: AccessMethod;
  actor: AccessActor;
  denial: Denial | null;
  /** null when the door has no online controller. */
  controllerId: string | null;
  /** Set when the controller has already reported, as with BLE. */
  reportedStatus?: RelayStatus;
}

export function getDenialColumns(
  denial: Denial,
): Pick<AccessEventRow, 'result' | 'reason' | 'reasonMessage' | 'relayStatus' | 'controllerId'> {
  return {
    result: 'denied',
    reason: denial.code,
    reasonMessage: toStoredMessage(denial.reason),
    relayStatus: 'not_pulsed',
    controllerId: null,
  };
}

export function createAccessEventRow(attempt: AccessAttempt): AccessEventRow {
  const { door, actor, denial, controllerId, reportedStatus } = attempt;
  return {
    id: attempt.eventId ?? randomUUID(),
    requestId: attempt.requestId,
    communityId: door.communityId,
    doorId: door.id,
    controllerId,
    userId: actor.userId ?? null,
    membershipId: actor.membershipId ?? null,
    unitId: actor.unitId ?? null,
    keyId: actor.keyId ?? null,
    visitId: actor.visitId ?? null,
    method: attempt.method,
    pulseDurationMs: door.pulseDurationMs,
    result: 'granted',
    reason: null,
    reasonMessage: null,
    reasonText: null,
    relayStatus: reportedStatus ?? (controllerId ? 'unconfirmed' : 'not_pulsed'),
    isReported: reportedStatus !== undefined,
    at: attempt.at,
    ...(denial && getDenialColumns(denial)),
  };
}

/** True until the event's command is reported or found lost. Every other event is settled. */
export function isAwaitingReport({ relayStatus, isReported }: AccessEventRow): boolean {
  return relayStatus === 'unconfirmed' && !isReported;
}

export function toAccessEvent(row: AccessEventRow): AccessEvent {
  const { id, doorId, userId, keyId, method, result, reason, relayStatus } = row;
  return {
    id,
    doorId,
    userId,
    keyId,
    method,
    result,
    reason,
    relayStatus,
    at: row.at.toISOString(),
    openDurationMs: getOpenDurationMs(row),
  };
}
