import type { CallSignal, KioskSignal } from '@foyer/contracts/call-signals';
import { Injectable } from '@nestjs/common';
import { KioskSockets } from '#access/kiosks/kiosk-sockets';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { createNotFoundError } from '#platform/errors/api-error';
import { ParticipantSockets } from '../ringing/participant-sockets';
import { isParticipantInCall } from '../visits/call-rules';
import { findParticipantVisit } from '../visits/recipients.repository';
import type { VisitRow } from '../visits/visits.tables';

/** Forwards WebRTC signals between a visit's kiosk and the participants in its call. */
@Injectable()
export class CallSignalsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly kioskSockets: KioskSockets,
    private readonly participantSockets: ParticipantSockets,
  ) {}

  async forwardToKiosk(participantId: string, message: CallSignal): Promise<void> {
    const visit = await this.getParticipantVisit(message.visitId, participantId);
    this.kioskSockets.emitToKiosk(visit.kioskId, 'call:signal', {
      ...message,
      peerId: participantId,
      isAnsweringPeer: visit.answeringParticipantId === participantId,
    });
  }

  async forwardToParticipant(kioskId: string, { peerId, ...message }: KioskSignal): Promise<void> {
    const visit = await this.getParticipantVisit(message.visitId, peerId);
    if (visit.kioskId !== kioskId) throw createNotFoundError('call');
    this.participantSockets.emitToParticipants([peerId], 'call:signal', message);
  }

  private async getParticipantVisit(visitId: string, participantId: string): Promise<VisitRow> {
    const visit = await findParticipantVisit(this.database.entryPath, visitId, participantId);
    if (!visit || !isParticipantInCall(visit, participantId, this.clock.getNow())) {
      throw createNotFoundError('call');
    }
    return visit;
  }
}
