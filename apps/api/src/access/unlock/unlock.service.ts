import { type AccessSubject, decideAccess } from '@foyer/contracts/access-decision';
import type { AccessEvent, AccessMethod } from '@foyer/contracts/access-events';
import type { ErrorResponse } from '@foyer/contracts/common';
import { isDeviceOnline } from '@foyer/contracts/device-presence';
import {
  RELAY_REPORT_TIMEOUT_MS,
  UNLOCK_COMMAND_LIFETIME_MS,
} from '@foyer/contracts/unlock-timing';
import { Injectable } from '@nestjs/common';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { Clock } from '#platform/adapters/clock';
import { createConflictError, createForbiddenError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import {
  type AccessActor,
  createAccessEventRow,
  isAwaitingReport,
  toAccessEvent,
} from '../access-events/access-event-row';
import { type AccessClaim, AccessEventsService } from '../access-events/access-events.service';
import type { AccessEventRow } from '../access-events/access-events.tables';
import { ControllerSockets } from '../door-controllers/controller-sockets';
import type { DoorWithController } from '../doors/doors.repository';
import { DoorsService } from '../doors/doors.service';
import { RelayReportsGateway } from './relay-reports.gateway';
import { createUnlockError } from './unlock-error';

/** Per key and denial code, so that a leaked link cannot flood the access log. */
const RECORDED_KEY_DENIALS: RateLimit = {
  name: 'key_denial',
  maxAttempts: 10,
  windowSeconds: 24 * 60 * 60,
};

export interface DoorTap {
  doorId: string;
  requestId: string;
  receivedAt: Date;
}

interface UnlockRequest {
  requestId: string;
  /** The command expires relative to this time, so that a stalled request cannot open a door late. */
  receivedAt: Date;
  door: DoorWithController;
  subject: AccessSubject;
  method: AccessMethod;
  actor: AccessActor;
  /** Runs in the AccessEvent's transaction, and only when a command is about to be sent. */
  claimAccess?: AccessClaim;
}

@Injectable()
export class UnlockService {
  constructor(
    private readonly clock: Clock,
    private readonly accessEvents: AccessEventsService,
    private readonly controllerSockets: ControllerSockets,
    private readonly doors: DoorsService,
    private readonly rateLimits: RateLimitsService,
    private readonly relayReports: RelayReportsGateway,
  ) {}

  async unlockByTap(
    member: MemberPrincipal,
    { doorId, requestId, receivedAt }: DoorTap,
  ): Promise<AccessEvent> {
    return this.unlockDoor({
      requestId,
      receivedAt,
      door: await this.doors.getDoor(member.communityId, doorId),
      subject: { kind: 'member', member },
      method: 'tap',
      actor: member,
    });
  }

  /** The only path from the API to a relay. It returns after a confirmed pulse and throws otherwise. */
  async unlockDoor(request: UnlockRequest): Promise<AccessEvent> {
    const { subject, door, receivedAt, actor } = request;
    const { denial } = decideAccess({ subject, door, now: receivedAt });
    if (denial && actor.keyId) await this.limitRecordedDenials(actor.keyId, denial);

    const newEvent = await this.commitEvent(request, denial);
    const event = newEvent
      ? await this.executeEvent(door, newEvent)
      : await this.getFirstResult(request);
    if (event.relayStatus !== 'pulsed') throw createUnlockError(event);
    return toAccessEvent(event);
  }

  /** Past the limit, throws `denial` before it is recorded. */
  private async limitRecordedDenials(keyId: string, denial: ErrorResponse): Promise<void> {
    const { code, reason } = denial;
    if (await this.rateLimits.tryConsumeAttempt(RECORDED_KEY_DENIALS, `${keyId}:${code}`)) return;
    throw createForbiddenError(code, reason);
  }

  /** Returns undefined when the requestId is already recorded. */
  private commitEvent(
    { requestId, receivedAt, door, method, actor, claimAccess }: UnlockRequest,
    denial: ErrorResponse | null,
  ): Promise<AccessEventRow | undefined> {
    const { controller } = door;
    const event = createAccessEventRow({
      requestId,
      at: receivedAt,
      door,
      method,
      actor,
      denial,
      controllerId: controller && isDeviceOnline(controller, receivedAt) ? controller.id : null,
    });
    return isAwaitingReport(event)
      ? this.accessEvents.recordCommand(event, claimAccess)
      : this.accessEvents.recordSettledAttempt(event);
  }

  private async executeEvent(
    { controller }: DoorWithController,
    event: AccessEventRow,
  ): Promise<AccessEventRow> {
    if (!isAwaitingReport(event) || !controller?.socketId) return event;
    this.controllerSockets.sendUnlockCommand(controller.socketId, {
      eventId: event.id,
      expiresAt: addMilliseconds(event.at, UNLOCK_COMMAND_LIFETIME_MS).toISOString(),
    });
    const latestEvent = await this.waitForRelayStatus(event);
    // A timeout settles nothing, so it has not emitted door:result.
    if (isAwaitingReport(latestEvent)) this.accessEvents.emitDoorResult(latestEvent);
    return latestEvent;
  }

  private async getFirstResult({ requestId, door, actor }: UnlockRequest): Promise<AccessEventRow> {
    const event = await this.accessEvents.getEventByRequestId(requestId);
    const isSameActor =
      event.userId === (actor.userId ?? null) && event.keyId === (actor.keyId ?? null);
    if (!isSameActor || event.doorId !== door.id) {
      throw createConflictError(
        'request_id_reused',
        'This request was already used for something else. Try again.',
      );
    }
    return this.waitForRelayStatus(event);
  }

  private async waitForRelayStatus(event: AccessEventRow): Promise<AccessEventRow> {
    const timeoutMs = event.at.getTime() + RELAY_REPORT_TIMEOUT_MS - this.clock.getNow().getTime();
    if (!isAwaitingReport(event) || timeoutMs <= 0) return event;
    const relayStatus = await this.relayReports.waitForReport(event.id, timeoutMs);
    if (relayStatus) return { ...event, relayStatus, isReported: true };
    // Another process may have stored a report whose forwarded copy did not arrive.
    return this.accessEvents.getEventByRequestId(event.requestId);
  }
}
