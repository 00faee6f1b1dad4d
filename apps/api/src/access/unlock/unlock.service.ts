import type { AccessEvent } from '@foyer/contracts/access-events';
import { canOpenDoor } from '@foyer/contracts/door-access';
import {
  RELAY_REPORT_TIMEOUT_MS,
  UNLOCK_COMMAND_LIFETIME_MS,
} from '@foyer/contracts/unlock-timing';
import { Injectable } from '@nestjs/common';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { createConflictError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { AccessEventsService, toAccessEvent } from '../access-events/access-events.service';
import type { AccessEventRow } from '../access-events/access-events.tables';
import { ControllerSockets } from '../door-controllers/controller-sockets';
import { DoorsService } from '../doors/doors.service';
import { RelayReportsGateway } from './relay-reports.gateway';
import { createUnlockError } from './unlock-error';
import {
  createAccessEventRow,
  DOOR_NOT_ALLOWED,
  isOutcomePublished,
  type UnlockRequest,
} from './unlock-request';

export interface DoorTap {
  doorId: string;
  requestId: string;
  receivedAt: Date;
}

@Injectable()
export class UnlockService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly accessEvents: AccessEventsService,
    private readonly controllerSockets: ControllerSockets,
    private readonly doors: DoorsService,
    private readonly relayReports: RelayReportsGateway,
  ) {}

  async unlockByTap(
    member: MemberPrincipal,
    { doorId, requestId, receivedAt }: DoorTap,
  ): Promise<AccessEvent> {
    const door = await this.doors.getDoor(member.communityId, doorId);
    const denial = canOpenDoor(member, door) ? null : DOOR_NOT_ALLOWED;
    return this.unlockDoor({ requestId, receivedAt, door, method: 'tap', actor: member, denial });
  }

  /** The only path from the API to a relay. It returns after a confirmed pulse and throws otherwise. */
  async unlockDoor(request: UnlockRequest): Promise<AccessEvent> {
    const newEvent = await this.commitEvent(request);
    const event = newEvent
      ? await this.executeEvent(request, newEvent)
      : await this.getFirstResult(request);
    if (event.relayStatus !== 'pulsed') throw createUnlockError(event);
    return toAccessEvent(event);
  }

  /** Returns undefined when the requestId is already recorded. */
  private async commitEvent(request: UnlockRequest): Promise<AccessEventRow | undefined> {
    const event = createAccessEventRow(request);
    const { claimAccess } = request;
    if (!claimAccess || !event.controllerId) {
      return (await this.accessEvents.recordEvent(this.database, event)) ? event : undefined;
    }
    return this.database.runTransaction(async (transaction) => {
      if (!(await this.accessEvents.recordEvent(transaction, event))) return undefined;
      const denial = await claimAccess(transaction, event.id);
      return denial ? this.accessEvents.denyEvent(transaction, event.id, denial) : event;
    });
  }

  private async executeEvent(
    request: UnlockRequest,
    event: AccessEventRow,
  ): Promise<AccessEventRow> {
    const { door } = request;
    if (event.controllerId && door.controller?.socketId) {
      const expiresAt = addMilliseconds(event.at, UNLOCK_COMMAND_LIFETIME_MS).toISOString();
      this.controllerSockets.sendUnlockCommand(door.controller.socketId, {
        eventId: event.id,
        expiresAt,
      });
    }
    const settledEvent = await this.waitForRelayStatus(event, {
      isPublished: isOutcomePublished(request),
    });
    // Storing a report emits door:result, also when the report is late.
    if (!settledEvent.isReported) this.accessEvents.emitDoorResult(settledEvent);
    return settledEvent;
  }

  private async getFirstResult(request: UnlockRequest): Promise<AccessEventRow> {
    const { requestId, door, actor } = request;
    const event = await this.accessEvents.getEventByRequestId(requestId);
    const isSameActor =
      event.userId === (actor.userId ?? null) && event.keyId === (actor.keyId ?? null);
    if (!isSameActor || event.doorId !== door.id) {
      throw createConflictError(
        'request_id_reused',
        'This request was already used for something else. Try again.',
      );
    }
    // Only the first request knows whether the outcome may go unpublished.
    return this.waitForRelayStatus(event, { isPublished: true });
  }

  private async waitForRelayStatus(
    event: AccessEventRow,
    { isPublished }: { isPublished: boolean },
  ): Promise<AccessEventRow> {
    const timeoutMs = event.at.getTime() + RELAY_REPORT_TIMEOUT_MS - this.clock.getNow().getTime();
    if (event.relayStatus !== 'unconfirmed' || event.isReported || timeoutMs <= 0) return event;
    const relayStatus = await this.relayReports.waitForReport(event.id, { timeoutMs, isPublished });
    if (relayStatus) return { ...event, relayStatus, isReported: true };
    // Another process may have stored a report whose forwarded copy did not arrive.
    return this.accessEvents.getEventByRequestId(event.requestId);
  }
}
