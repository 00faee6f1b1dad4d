import { Injectable, type OnModuleInit } from '@nestjs/common';
import { KioskDevicesService } from '#access/kiosks/kiosk-devices.service';
import { KioskSockets } from '#access/kiosks/kiosk-sockets';
import { SessionsService } from '#identity/auth/sessions.service';
import { MembershipsService } from '#identity/memberships/memberships.service';
import type { Transaction } from '#platform/database/database';
import type { UserPrincipal } from '#platform/principals/principals';
import { type Call, findRecipient } from './call-rules';
import { CallsService } from './calls.service';
import { KioskCallsService } from './kiosk-calls.service';
import { selectOpenVisitIds } from './recipients.repository';

/** Takes a participant out of their calls when their membership, session or pairing ends. */
@Injectable()
export class CallRevocationsService implements OnModuleInit {
  constructor(
    private readonly calls: CallsService,
    private readonly kioskCalls: KioskCallsService,
    private readonly kioskDevices: KioskDevicesService,
    private readonly kioskSockets: KioskSockets,
    private readonly memberships: MembershipsService,
    private readonly sessions: SessionsService,
  ) {}

  onModuleInit(): void {
    this.memberships.membershipEnded.addHandler((transaction, membership) =>
      this.removeMember(transaction, membership.id),
    );
    this.sessions.sessionRevoked.addHandler((transaction, user) =>
      this.removeSession(transaction, user),
    );
    this.kioskDevices.kioskUnpaired.addHandler((transaction, { kioskId }) =>
      this.kioskCalls.endOpenCall(transaction, kioskId),
    );
  }

  private async removeMember(transaction: Transaction, membershipId: string): Promise<void> {
    for (const visitId of await selectOpenVisitIds(transaction, { membershipId })) {
      const call = await this.calls.lockCall(transaction, visitId);
      const recipient = findRecipient(call, membershipId);
      if (call.visit.answeringMembershipId === membershipId) {
        await this.calls.endCall(transaction, call);
      } else if (recipient) {
        this.removePeers(transaction, call, recipient.sessionIds);
        await this.calls.declineCall(transaction, call, recipient);
      }
    }
  }

  private async removeSession(
    transaction: Transaction,
    { userId, sessionId }: UserPrincipal,
  ): Promise<void> {
    for (const visitId of await selectOpenVisitIds(transaction, { userId })) {
      const call = await this.calls.lockCall(transaction, visitId);
      if (call.visit.answeringSessionId === sessionId) await this.calls.endCall(transaction, call);
      else this.removePeers(transaction, call, [sessionId]);
    }
  }

  /** Media flows peer to peer, so only the kiosk can stop it. */
  private removePeers(transaction: Transaction, { visit }: Call, peerIds: string[]): void {
    if (!visit.hasRung) return;
    transaction.onCommit(() =>
      this.kioskSockets.emitToKiosk(visit.kioskId, 'call:peers-removed', {
        visitId: visit.id,
        peerIds,
      }),
    );
  }
}
