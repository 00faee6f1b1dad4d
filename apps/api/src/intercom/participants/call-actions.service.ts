import type { CallReply } from '@foyer/contracts/call-replies';
import { Injectable } from '@nestjs/common';
import { KioskSockets } from '#access/kiosks/kiosk-sockets';
import { createNotFoundError } from '#platform/errors/api-error';
import { type CallActor, createAnswerError, findRecipient } from '../visits/call-rules';
import { CallsService } from '../visits/calls.service';

/** What a participant of any channel can do in a call, besides opening the door. */
@Injectable()
export class CallActionsService {
  constructor(
    private readonly calls: CallsService,
    private readonly kioskSockets: KioskSockets,
  ) {}

  answerCall(actor: CallActor): Promise<void> {
    return this.calls.changeCall(actor.visitId, async (transaction, call) => {
      const denial = await this.calls.answerCall(transaction, call, actor);
      if (denial) throw createAnswerError(denial);
    });
  }

  hangUpCall({ visitId, participantId, member }: CallActor): Promise<void> {
    return this.calls.changeCall(visitId, (transaction, call) => {
      const recipient = findRecipient(call, member.membershipId);
      if (!recipient) throw createNotFoundError('call');
      return call.visit.answeringParticipantId === participantId
        ? this.calls.endCall(transaction, call)
        : this.calls.declineCall(transaction, call, recipient);
    });
  }

  /** A reply answers a ringing call, so that the visitor never reads two that disagree. */
  sendReply(actor: CallActor, reply: CallReply): Promise<void> {
    return this.calls.changeCall(actor.visitId, async (transaction, call) => {
      const denial = await this.calls.answerCall(transaction, call, actor);
      if (denial) throw createAnswerError(denial);
      const { id: visitId, kioskId } = call.visit;
      transaction.onCommit(() =>
        this.kioskSockets.emitToKiosk(kioskId, 'call:reply', { visitId, reply }),
      );
    });
  }
}
