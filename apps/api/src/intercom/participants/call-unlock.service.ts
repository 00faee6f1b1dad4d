import { DENIAL_BY_CALL_PARTICIPATION } from '@foyer/contracts/access-decision';
import type { AccessEvent } from '@foyer/contracts/access-events';
import type { Denial } from '@foyer/contracts/denial';
import { getOpenDurationMs, isDoorStillOpen } from '@foyer/contracts/unlock-timing';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AccessEventsService } from '#access/access-events/access-events.service';
import type { AccessEventRow } from '#access/access-events/access-events.tables';
import { DoorsService } from '#access/doors/doors.service';
import { KioskSockets } from '#access/kiosks/kiosk-sockets';
import { type DoorTap, UnlockService } from '#access/unlock/unlock.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { ApiError, createNotFoundError } from '#platform/errors/api-error';
import { type CallActor, getCallParticipation } from '../visits/call-rules';
import { CallsService } from '../visits/calls.service';
import { findMemberVisit } from '../visits/recipients.repository';
import { markDoorOpened } from '../visits/visits.repository';

/** Such an attempt did not come from inside the call, so the visitor is not told of it. */
function isParticipationDenial(error: unknown): boolean {
  const denials = Object.values(DENIAL_BY_CALL_PARTICIPATION);
  return error instanceof ApiError && denials.some((denial) => denial?.code === error.body.code);
}

/** Opens a kiosk's door for the visitor who is calling. */
@Injectable()
export class CallUnlockService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly accessEvents: AccessEventsService,
    private readonly calls: CallsService,
    private readonly doors: DoorsService,
    private readonly kioskSockets: KioskSockets,
    private readonly unlock: UnlockService,
  ) {}

  onModuleInit(): void {
    this.accessEvents.attemptSettled.addHandler((transaction, event) =>
      this.recordDoorOpening(transaction, event),
    );
  }

  async unlockDoor(actor: CallActor, tap: Omit<DoorTap, 'doorId'>): Promise<AccessEvent> {
    const { visitId, participantId, member } = actor;
    const call = await findMemberVisit(this.database.entryPath, { ...member, visitId });
    if (!call) throw createNotFoundError('call');
    const participation = getCallParticipation(call, participantId, tap.receivedAt);
    const isRinging = call.visit.callState === 'ringing';
    try {
      return await this.unlock.unlockDoor({
        ...tap,
        door: await this.doors.getDoor(member.communityId, call.visit.doorId),
        subject: { kind: 'call', member, participation },
        method: 'kiosk',
        actor: { ...member, visitId },
        claimAccess: isRinging ? (transaction) => this.claimCall(transaction, actor) : undefined,
      });
    } catch (error) {
      if (participation === 'active' && !isParticipationDenial(error)) {
        this.kioskSockets.emitToKiosk(call.visit.kioskId, 'call:door-failed', { visitId });
      }
      throw error;
    }
  }

  /** Opening the door answers a ringing call, so another participant's answer may still win here. */
  private async claimCall(transaction: Transaction, actor: CallActor): Promise<Denial | null> {
    const call = await this.calls.lockCall(transaction, actor.visitId);
    return this.calls.answerCall(transaction, call, actor);
  }

  private async recordDoorOpening(
    transaction: Transaction,
    { method, visitId, relayStatus, at, pulseDurationMs }: AccessEventRow,
  ): Promise<void> {
    if (method !== 'kiosk' || !visitId || relayStatus !== 'pulsed') return;
    const kioskId = await markDoorOpened(transaction, visitId);
    const openDurationMs = getOpenDurationMs({ pulseDurationMs });
    if (!kioskId || !isDoorStillOpen(at, this.clock.getNow(), openDurationMs)) return;
    transaction.onCommit(() =>
      this.kioskSockets.emitToKiosk(kioskId, 'call:door-opened', { visitId, openDurationMs }),
    );
  }
}
