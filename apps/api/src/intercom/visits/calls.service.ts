import { MAX_CALL_DURATION_MS } from '@foyer/contracts/call-timing';
import { Injectable } from '@nestjs/common';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { min } from 'date-fns/min';
import { KioskSockets } from '#access/kiosks/kiosk-sockets';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import {
  type ApiError,
  createNotFoundError,
  createUnauthenticatedError,
} from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { UserSockets } from '#platform/realtime/user-sockets';
import {
  type Call,
  findAnswerDenial,
  findRecipient,
  getCalledRecipients,
  isCallInProgress,
  toKioskCall,
} from './call-rules';
import { markDeclined, type Recipient, selectRecipients } from './recipients.repository';
import { lockVisit, updateCall, type VisitWithKiosk } from './visits.repository';

/** A call's state transitions. Each runs under the visit's lock and announces itself on commit. */
@Injectable()
export class CallsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly kioskSockets: KioskSockets,
    private readonly notifications: NotificationsService,
    private readonly userSockets: UserSockets,
  ) {}

  async lockCall(transaction: Transaction, visitId: string): Promise<Call> {
    const visit = await lockVisit(transaction, visitId);
    if (!visit) throw createNotFoundError('call');
    // A second statement, because the first one's snapshot predates its wait for the lock.
    return { visit, recipients: await selectRecipients(transaction, visitId) };
  }

  changeCall(
    visitId: string,
    applyChange: (transaction: Transaction, call: Call) => Promise<void>,
  ): Promise<void> {
    return this.database.runTransaction(async (transaction) =>
      applyChange(transaction, await this.lockCall(transaction, visitId)),
    );
  }

  /** Returns the denial, or null when the member's device has answered, now or before. */
  async answerCall(
    transaction: Transaction,
    call: Call,
    member: MemberPrincipal,
  ): Promise<ApiError | null> {
    const now = this.clock.getNow();
    const recipient = findRecipient(call, member.membershipId);
    // A device that signed out during its request would take the call and never connect.
    if (recipient && !recipient.sessionIds.includes(member.sessionId)) {
      return createUnauthenticatedError();
    }
    const recipientState = recipient?.state ?? null;
    const denial = findAnswerDenial({ visit: call.visit, recipientState }, member, now);
    if (denial || call.visit.callState === 'answered') return denial;

    const visit: VisitWithKiosk = {
      ...call.visit,
      callState: 'answered',
      answeringMembershipId: member.membershipId,
      answeringSessionId: member.sessionId,
      expiresAt: addMilliseconds(call.visit.startedAt, MAX_CALL_DURATION_MS),
      residentSeenAt: now,
    };
    await updateCall(transaction, visit);
    transaction.onCommit(() => this.emitAnswer({ ...call, visit }, member.sessionId));
    return null;
  }

  /** Stops the recipient's devices ringing, and ends the call if nobody else is being called. */
  async declineCall(transaction: Transaction, call: Call, recipient: Recipient): Promise<void> {
    const { visit } = call;
    const isRinging = visit.callState === 'ringing' && isCallInProgress(visit, this.clock.getNow());
    if (!isRinging || recipient.state !== 'called') return;

    await markDeclined(transaction, visit.id, recipient.membershipId);
    if (getCalledRecipients(call).length === 1) {
      await this.endCall(transaction, { ...call, visit: { ...visit, callState: 'declined' } });
      return;
    }
    transaction.onCommit(() =>
      this.userSockets.emitToUsers([recipient.userId], 'call:ended', {
        visitId: visit.id,
        callState: 'declined',
      }),
    );
  }

  /** A call that is still ringing becomes missed. Ending an ended call changes nothing. */
  async endCall(transaction: Transaction, call: Call): Promise<void> {
    if (call.visit.endedAt) return;
    const isMissed = call.visit.callState === 'ringing';
    const visit: VisitWithKiosk = {
      ...call.visit,
      callState: isMissed ? 'missed' : call.visit.callState,
      endedAt: min([this.clock.getNow(), call.visit.expiresAt]),
    };
    await updateCall(transaction, visit);
    if (isMissed) await this.notifyMissedCall(transaction, call);

    const userIds = getCalledRecipients(call).map((recipient) => recipient.userId);
    transaction.onCommit(() => {
      this.kioskSockets.emitToKiosk(visit.kioskId, 'call:update', toKioskCall(visit));
      this.userSockets.emitToUsers(userIds, 'call:ended', {
        visitId: visit.id,
        callState: visit.callState,
      });
    });
  }

  private emitAnswer(call: Call, answeringSessionId: string): void {
    const { id: visitId, kioskId } = call.visit;
    const otherSessionIds = getCalledRecipients(call)
      .flatMap((recipient) => recipient.sessionIds)
      .filter((sessionId) => sessionId !== answeringSessionId);
    this.kioskSockets.emitToKiosk(kioskId, 'call:update', toKioskCall(call.visit));
    this.userSockets.emitToSessions([answeringSessionId], 'call:answered', {
      visitId,
      isAnsweringDevice: true,
    });
    this.userSockets.emitToSessions(otherSessionIds, 'call:answered', {
      visitId,
      isAnsweringDevice: false,
    });
  }

  private notifyMissedCall(transaction: Transaction, call: Call): Promise<void> {
    const { id, communityId, kioskName } = call.visit;
    const membershipIds = getCalledRecipients(call).map((recipient) => recipient.membershipId);
    return this.notifications.notifyMembers(
      transaction,
      { communityId, role: 'resident', membershipIds },
      {
        type: 'missed_call',
        title: 'Missed call',
        body: `A visitor called from ${kioskName}.`,
        subject: { kind: 'visit', id },
      },
    );
  }
}
