import { type AccessSubject, decideAccess } from '@foyer/contracts/access-decision';
import type { AccessEvent, AccessMethod, UnlockRequestInput } from '@foyer/contracts/access-events';
import type { Denial } from '@foyer/contracts/denial';
import { isDeviceOnline } from '@foyer/contracts/device-presence';
import {
  DOOR_TIMEOUT_REASON,
  RELAY_REPORT_TIMEOUT_MS,
  REQUEST_EXPIRED_CODE,
  UNLOCK_COMMAND_LIFETIME_MS,
  UNLOCK_NOT_FOUND_CODE,
} from '@foyer/contracts/unlock-timing';
import { HttpStatus, Injectable } from '@nestjs/common';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { min } from 'date-fns/min';
import { Clock } from '#platform/adapters/clock';
import { ApiError, createConflictError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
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
import { KeyLimitsService } from './key-limits.service';
import { RelayReportsGateway } from './relay-reports.gateway';
import { createDenialError, createUnlockError } from './unlock-error';

interface ReceivedRequest extends UnlockRequestInput {
  receivedAt: Date;
}

export interface DoorTap extends ReceivedRequest {
  doorId: string;
}

interface UnlockRequest extends ReceivedRequest {
  door: DoorWithController;
  subject: AccessSubject;
  method: AccessMethod;
  actor: AccessActor;
  /** Runs in the AccessEvent's transaction, and only when a command is about to be sent. */
  claimAccess?: AccessClaim;
}

/** A client's expiresAt can shorten the command's lifetime, but not extend it. */
function getCommandExpiry({ receivedAt, expiresAt }: ReceivedRequest): Date {
  const latestExpiry = addMilliseconds(receivedAt, UNLOCK_COMMAND_LIFETIME_MS);
  return expiresAt ? min([expiresAt, latestExpiry]) : latestExpiry;
}

function findOnlineControllerId({
  door: { controller },
  receivedAt,
}: UnlockRequest): string | null {
  // A command would expire on its way. Refusing at once lets the phone use Bluetooth instead.
  if (controller?.fault === 'slow_link') return null;
  return controller && isDeviceOnline(controller, receivedAt) ? controller.id : null;
}

function isSingleUse(subject: AccessSubject): boolean {
  return subject.kind === 'key' && subject.key.singleUse && !subject.key.delivery;
}

function requirePulse(event: AccessEventRow): AccessEvent {
  if (event.relayStatus !== 'pulsed') throw createUnlockError(event);
  return toAccessEvent(event);
}

@Injectable()
export class UnlockService {
  constructor(
    private readonly clock: Clock,
    private readonly accessEvents: AccessEventsService,
    private readonly controllerSockets: ControllerSockets,
    private readonly doors: DoorsService,
    private readonly keyLimits: KeyLimitsService,
    private readonly relayReports: RelayReportsGateway,
  ) {}

  async unlockByTap(
    member: MemberPrincipal,
    { doorId, ...request }: DoorTap,
  ): Promise<AccessEvent> {
    return this.unlockDoor({
      ...request,
      door: await this.doors.getDoor(member.communityId, doorId),
      subject: { kind: 'member', member },
      method: 'tap',
      actor: member,
    });
  }

  /** The only path from the API to a relay. It returns after a confirmed pulse and throws otherwise. */
  async unlockDoor(request: UnlockRequest): Promise<AccessEvent> {
    const isExpired = getCommandExpiry(request) <= this.clock.getNow();
    if (isExpired) return requirePulse(await this.getFirstResult(request));

    const newEvent = await this.commitEvent(request, await this.findDenial(request));
    return requirePulse(
      newEvent ? await this.executeEvent(request, newEvent) : await this.getFirstResult(request),
    );
  }

  /** Returns or throws what unlockDoor did for `requestId`, as it is known now. It only reads. */
  async getOutcome(
    requestId: string,
    isOwnEvent: (event: AccessEventRow) => boolean,
  ): Promise<AccessEvent> {
    const event = await this.accessEvents.findEventByRequestId(requestId);
    if (!event || !isOwnEvent(event)) {
      throw new ApiError(HttpStatus.NOT_FOUND, {
        code: UNLOCK_NOT_FOUND_CODE,
        reason: DOOR_TIMEOUT_REASON,
      });
    }
    return requirePulse(event);
  }

  /** Throws the denial instead when the key has had too many for it to be recorded. */
  private async findDenial(request: UnlockRequest): Promise<Denial | null> {
    const { subject, door, receivedAt, actor } = request;
    let { denial } = decideAccess({ subject, door, now: receivedAt });
    if (!actor.keyId) return denial;
    if (!denial && !isSingleUse(subject) && findOnlineControllerId(request)) {
      denial = await this.keyLimits.countOpening(actor.keyId, door);
    }
    if (denial && !(await this.keyLimits.countDenial(actor.keyId, denial))) {
      throw createDenialError(denial, door);
    }
    return denial;
  }

  /** Returns undefined when the requestId is already recorded. */
  private commitEvent(
    request: UnlockRequest,
    denial: Denial | null,
  ): Promise<AccessEventRow | undefined> {
    const { requestId, receivedAt, door, method, actor, claimAccess } = request;
    const event = createAccessEventRow({
      requestId,
      at: receivedAt,
      door,
      method,
      actor,
      denial,
      controllerId: findOnlineControllerId(request),
    });
    return isAwaitingReport(event)
      ? this.accessEvents.recordCommand(event, claimAccess)
      : this.accessEvents.recordSettledAttempt(event);
  }

  private async executeEvent(
    request: UnlockRequest,
    event: AccessEventRow,
  ): Promise<AccessEventRow> {
    const { controller } = request.door;
    if (!isAwaitingReport(event) || !controller?.socketId) return event;
    this.controllerSockets.sendUnlockCommand(controller.socketId, {
      eventId: event.id,
      expiresAt: getCommandExpiry(request).toISOString(),
      sentAt: this.clock.getNow().toISOString(),
      pulseDurationMs: event.pulseDurationMs,
    });
    const latestEvent = await this.waitForRelayStatus(event);
    // A timeout settles nothing, so it has not emitted door:result.
    if (isAwaitingReport(latestEvent)) this.accessEvents.emitDoorResult(latestEvent);
    return latestEvent;
  }

  /** The event of an earlier request with the same requestId. Only an expired request can have none. */
  private async getFirstResult({ requestId, door, actor }: UnlockRequest): Promise<AccessEventRow> {
    const event = await this.accessEvents.findEventByRequestId(requestId);
    if (!event) {
      throw createConflictError(
        REQUEST_EXPIRED_CODE,
        /* i18n */ 'That took too long, so the door stayed locked. Try again.',
      );
    }
    const isSameActor =
      event.userId === (actor.userId ?? null) && event.keyId === (actor.keyId ?? null);
    if (!isSameActor || event.doorId !== door.id) {
      throw createConflictError(
        'request_id_reused',
        /* i18n */ 'This request was already used for something else. Try again.',
      );
    }
    return this.waitForRelayStatus(event);
  }

  private async waitForRelayStatus(event: AccessEventRow): Promise<AccessEventRow> {
    const timeoutMs = event.at.getTime() + RELAY_REPORT_TIMEOUT_MS - this.clock.getNow().getTime();
    if (!isAwaitingReport(event) || timeoutMs <= 0) return event;
    const relayStatus = await this.relayReports.waitForReport(event, timeoutMs);
    if (relayStatus) return { ...event, relayStatus, isReported: true };
    // Another process may have stored a report whose forwarded copy did not arrive.
    return (await this.accessEvents.findEventByRequestId(event.requestId)) ?? event;
  }
}
