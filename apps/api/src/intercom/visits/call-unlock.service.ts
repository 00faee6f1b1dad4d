import type { AccessEvent } from '@foyer/contracts/access-events';
import type { ErrorResponse } from '@foyer/contracts/common';
import { isDoorStillOpen } from '@foyer/contracts/unlock-timing';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AccessEventsService } from '#access/access-events/access-events.service';
import type { AccessEventRow } from '#access/access-events/access-events.tables';
import { DoorsService } from '#access/doors/doors.service';
import { KioskSockets } from '#access/kiosks/kiosk-sockets';
import { UnlockService } from '#access/unlock/unlock.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { createNotFoundError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { getCallParticipation } from './call-rules';
import { CallsService } from './calls.service';
import { findMemberVisit } from './recipients.repository';
import { markDoorOpened } from './visits.repository';

interface CallUnlock {
  visitId: string;
  requestId: string;
  receivedAt: Date;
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

  async unlockDoor(
    member: MemberPrincipal,
    { visitId, requestId, receivedAt }: CallUnlock,
  ): Promise<AccessEvent> {
    const call = await findMemberVisit(this.database, { ...member, visitId });
    if (!call) throw createNotFoundError('call');
    const door = await this.doors.getDoor(member.communityId, call.visit.doorId);
    const participation = getCallParticipation(call, member, receivedAt);
    const isRinging = call.visit.callState === 'ringing';
    return this.unlock.unlockDoor({
      requestId,
      receivedAt,
      door,
      subject: { kind: 'call', member, participation },
      method: 'kiosk',
      actor: { ...member, visitId },
      claimAccess: isRinging
        ? (transaction) => this.claimCall(transaction, member, visitId)
        : undefined,
    });
  }

  /** Opening the door answers a ringing call, so another device's answer may still win here. */
  private async claimCall(
    transaction: Transaction,
    member: MemberPrincipal,
    visitId: string,
  ): Promise<ErrorResponse | null> {
    const call = await this.calls.lockCall(transaction, visitId);
    const denial = await this.calls.answerCall(transaction, call, member);
    return denial?.body ?? null;
  }

  private async recordDoorOpening(
    transaction: Transaction,
    { visitId, relayStatus, at }: AccessEventRow,
  ): Promise<void> {
    if (!visitId || relayStatus !== 'pulsed') return;
    const kioskId = await markDoorOpened(transaction, visitId);
    if (!kioskId || !isDoorStillOpen(at, this.clock.getNow())) return;
    transaction.onCommit(() =>
      this.kioskSockets.emitToKiosk(kioskId, 'call:door-opened', { visitId }),
    );
  }
}
