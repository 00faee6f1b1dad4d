import { randomUUID } from 'node:crypto';
import type { AccessMethod } from '@foyer/contracts/access-events';
import type { ErrorResponse } from '@foyer/contracts/common';
import { isDeviceOnline } from '@foyer/contracts/device-presence';
import type { Transaction } from '#platform/database/database';
import { getDenialColumns } from '../access-events/access-events.service';
import type { AccessEventRow } from '../access-events/access-events.tables';
import type { DoorWithController } from '../doors/doors.repository';

export const DOOR_NOT_ALLOWED: ErrorResponse = {
  code: 'door_not_allowed',
  reason: 'You don’t have access to this door',
};

export interface UnlockRequest {
  requestId: string;
  /** The command expires relative to this time, so that a stalled request cannot open a door late. */
  receivedAt: Date;
  door: DoorWithController;
  method: AccessMethod;
  actor: Partial<Pick<AccessEventRow, 'userId' | 'membershipId' | 'unitId' | 'keyId' | 'visitId'>>;
  /** The caller's access decision: the refusal, or null to grant access. */
  denial: ErrorResponse | null;
  /**
   * Spends a limited right in the AccessEvent's transaction, and returns a refusal if it is already
   * spent. It runs only when a command is about to be sent, and AccessEventsService then publishes
   * the command's outcome as relayStatusChanged.
   */
  claimAccess?: (transaction: Transaction, eventId: string) => Promise<ErrorResponse | null>;
  /** Publishes relayStatusChanged even without claimAccess, at the cost of a transaction. */
  publishesOutcome?: boolean;
}

export function isOutcomePublished({
  claimAccess,
  publishesOutcome = false,
}: UnlockRequest): boolean {
  return claimAccess !== undefined || publishesOutcome;
}

export function createAccessEventRow(request: UnlockRequest): AccessEventRow {
  const { requestId, receivedAt, door, method, actor, denial } = request;
  const controllerId =
    door.controller && isDeviceOnline(door.controller, receivedAt) ? door.controller.id : null;
  return {
    id: randomUUID(),
    requestId,
    communityId: door.communityId,
    doorId: door.id,
    controllerId,
    userId: actor.userId ?? null,
    membershipId: actor.membershipId ?? null,
    unitId: actor.unitId ?? null,
    keyId: actor.keyId ?? null,
    visitId: actor.visitId ?? null,
    method,
    result: 'granted',
    reason: null,
    reasonText: null,
    relayStatus: controllerId ? 'unconfirmed' : 'not_pulsed',
    isReported: false,
    at: receivedAt,
    ...(denial && getDenialColumns(denial)),
  };
}
