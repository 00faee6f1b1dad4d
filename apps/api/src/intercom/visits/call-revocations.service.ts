import { hasPermission } from '@foyer/contracts/permissions';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { KioskDevicesService } from '#access/kiosks/kiosk-devices.service';
import { KioskSockets } from '#access/kiosks/kiosk-sockets';
import { type RevokedSessions, SessionsService } from '#identity/auth/sessions.service';
import { MembershipsService } from '#identity/memberships/memberships.service';
import type { MembershipRow } from '#identity/memberships/memberships.tables';
import type { Transaction } from '#platform/database/database';
import { type Call, findRecipient } from './call-rules';
import { CallsService } from './calls.service';
import { KioskCallsService } from './kiosk-calls.service';
import { selectOpenVisitIds } from './recipients.repository';

function isCallForMember({ visit }: Call, membership: MembershipRow): boolean {
  if (membership.endedAt) return false;
  return visit.unitId
    ? visit.unitId === membership.unitId
    : hasPermission(membership, 'office_calls.answer');
}

/** Takes a participant out of a call after a move, a change of role, a sign-out or an unpairing. */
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
    const { membershipEnded, roleChanged, unitChanged } = this.memberships;
    for (const event of [membershipEnded, roleChanged, unitChanged]) {
      event.addHandler((transaction: Transaction, membership: MembershipRow) =>
        this.removeMember(transaction, membership),
      );
    }
    this.sessions.sessionsRevoked.addHandler((transaction, sessions) =>
      this.removeSessions(transaction, sessions),
    );
    this.kioskDevices.kioskUnpaired.addHandler((transaction, { kioskId }) =>
      this.kioskCalls.endOpenCall(transaction, kioskId),
    );
  }

  private async removeMember(transaction: Transaction, membership: MembershipRow): Promise<void> {
    const membershipId = membership.id;
    for (const visitId of await selectOpenVisitIds(transaction, { membershipId })) {
      const call = await this.calls.lockCall(transaction, visitId);
      if (isCallForMember(call, membership)) continue;
      const recipient = findRecipient(call, membershipId);
      if (call.visit.answeringMembershipId === membershipId) {
        await this.calls.endCall(transaction, call);
      } else if (recipient) {
        this.removePeers(
          transaction,
          call,
          recipient.participants.map(({ id }) => id),
        );
        await this.calls.declineCall(transaction, call, recipient);
      }
    }
  }

  private async removeSessions(
    transaction: Transaction,
    { userId, sessionIds }: RevokedSessions,
  ): Promise<void> {
    for (const visitId of await selectOpenVisitIds(transaction, { userId })) {
      const call = await this.calls.lockCall(transaction, visitId);
      const hasAnswered = sessionIds.some((id) => id === call.visit.answeringParticipantId);
      if (hasAnswered) await this.calls.endCall(transaction, call);
      else this.removePeers(transaction, call, sessionIds);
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
