import { MAX_CALL_DURATION_MS } from '@foyer/contracts/call-timing';
import type { Denial } from '@foyer/contracts/denial';
import { Injectable } from '@nestjs/common';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { min } from 'date-fns/min';
import { KioskSockets } from '#access/kiosks/kiosk-sockets';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { createNotFoundError } from '#platform/errors/api-error';
import { ParticipantSockets } from '../ringing/participant-sockets';
import { RingChannels, type StopCause } from '../ringing/ring-channel';
import {
  type Call,
  type CallActor,
  findAnswerDenial,
  findRecipient,
  getCalledRecipients,
  getParticipantIds,
  isCallRinging,
  SIGNED_OUT,
  toKioskCall,
} from './call-rules';
import {
  markDeclined,
  type Participant,
  type Recipient,
  selectRecipients,
} from './recipients.repository';
import { lockVisit, updateCall, type VisitWithKiosk } from './visits.repository';

/** A call's state transitions. Each runs under the visit's lock and announces itself on commit. */
@Injectable()
export class CallsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly channels: RingChannels,
    private readonly kioskSockets: KioskSockets,
    private readonly notifications: NotificationsService,
    private readonly participantSockets: ParticipantSockets,
  ) {}

  async lockCall(transaction: Transaction, visitId: string): Promise<Call> {
    const visit = await lockVisit(transaction, visitId);
    if (!visit) throw createNotFoundError('call');
    // A second statement, because the first one's snapshot predates its wait for the lock.
    return { visit, recipients: await selectRecipients(transaction, visitId) };
  }

  changeCall<Result>(
    visitId: string,
    applyChange: (transaction: Transaction, call: Call) => Promise<Result>,
  ): Promise<Result> {
    return this.database.entryPath.runTransaction(async (transaction) =>
      applyChange(transaction, await this.lockCall(transaction, visitId)),
    );
  }

  /** Returns the denial, or null when the participant has answered, now or before. */
  async answerCall(
    transaction: Transaction,
    call: Call,
    { member, participantId }: CallActor,
  ): Promise<Denial | null> {
    const now = this.clock.getNow();
    const recipient = findRecipient(call, member.membershipId);
    // A device that signed out during its request would take the call and never connect.
    if (recipient && !recipient.participants.some(({ id }) => id === participantId)) {
      return SIGNED_OUT;
    }
    const recipientState = recipient?.state ?? null;
    const denial = findAnswerDenial({ visit: call.visit, recipientState }, participantId, now);
    if (denial || call.visit.callState === 'answered') return denial;

    const visit: VisitWithKiosk = {
      ...call.visit,
      callState: 'answered',
      answeringMembershipId: member.membershipId,
      answeringParticipantId: participantId,
      expiresAt: addMilliseconds(call.visit.startedAt, MAX_CALL_DURATION_MS),
      residentSeenAt: now,
    };
    await updateCall(transaction, visit);
    transaction.onCommit(() => this.emitAnswer({ ...call, visit }, participantId));
    return null;
  }

  /** Stops ringing the recipient on every channel, and ends the call if nobody else is called. */
  async declineCall(transaction: Transaction, call: Call, recipient: Recipient): Promise<void> {
    const { visit } = call;
    if (!isCallRinging(visit, this.clock.getNow()) || recipient.state !== 'called') return;

    await markDeclined(transaction, visit.id, recipient.membershipId);
    if (getCalledRecipients(call).length === 1) {
      await this.endCall(transaction, { ...call, visit: { ...visit, callState: 'declined' } });
      return;
    }
    transaction.onCommit(() => this.stopRinging(visit, recipient.participants, 'declined'));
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

    const participants = getCalledRecipients(call).flatMap((recipient) => recipient.participants);
    transaction.onCommit(() => {
      this.kioskSockets.emitToKiosk(visit.kioskId, 'call:update', toKioskCall(visit));
      this.stopRinging(visit, participants, 'ended');
    });
  }

  private emitAnswer(call: Call, answeringParticipantId: string): void {
    const { visit } = call;
    const otherParticipants = getCalledRecipients(call)
      .flatMap((recipient) => recipient.participants)
      .filter(({ id }) => id !== answeringParticipantId);
    this.kioskSockets.emitToKiosk(visit.kioskId, 'call:update', toKioskCall(visit));
    this.participantSockets.emitToParticipants([answeringParticipantId], 'call:answered', {
      visitId: visit.id,
      isAnsweringDevice: true,
    });
    this.stopRinging(visit, otherParticipants, 'answered_elsewhere');
  }

  private stopRinging(visit: VisitWithKiosk, participants: Participant[], cause: StopCause): void {
    for (const channel of this.channels.listChannels()) {
      const participantIds = getParticipantIds(participants, channel.name);
      if (participantIds.length > 0) channel.stopRinging(visit, participantIds, cause);
    }
  }

  private notifyMissedCall(transaction: Transaction, call: Call): Promise<void> {
    const { id, communityId, unitId, kioskName } = call.visit;
    const membershipIds = getCalledRecipients(call).map((recipient) => recipient.membershipId);
    return this.notifications.notifyMembers(
      transaction,
      { communityId, role: unitId ? 'resident' : 'manager', membershipIds },
      {
        type: 'missed_call',
        title: unitId
          ? /* i18n */ { id: 'missed_call.title', message: 'Missed call' }
          : /* i18n */ { id: 'missed_call.office_title', message: 'Missed call to the office' },
        body: /* i18n */ {
          id: 'missed_call.body',
          message: 'A visitor called from {kioskName}.',
          values: { kioskName },
        },
        subject: { kind: 'visit', id },
      },
    );
  }
}
