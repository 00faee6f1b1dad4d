import type { CallSignal, KioskSignal } from '@foyer/contracts/call-signals';
import { Injectable } from '@nestjs/common';
import { KioskSockets } from '#access/kiosks/kiosk-sockets';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { createNotFoundError } from '#platform/errors/api-error';
import { UserSockets } from '#platform/realtime/user-sockets';
import { isSessionInCall } from './call-rules';
import { findSessionVisit } from './recipients.repository';
import type { VisitRow } from './visits.tables';

/** Forwards WebRTC signals between a visit's kiosk and the devices in its call. */
@Injectable()
export class CallSignalsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly kioskSockets: KioskSockets,
    private readonly userSockets: UserSockets,
  ) {}

  async forwardToKiosk(sessionId: string, message: CallSignal): Promise<void> {
    const visit = await this.getSessionVisit(message.visitId, sessionId);
    this.kioskSockets.emitToKiosk(visit.kioskId, 'call:signal', {
      ...message,
      peerId: sessionId,
      isAnsweringPeer: visit.answeringSessionId === sessionId,
    });
  }

  async forwardToResident(kioskId: string, { peerId, ...message }: KioskSignal): Promise<void> {
    const visit = await this.getSessionVisit(message.visitId, peerId);
    if (visit.kioskId !== kioskId) throw createNotFoundError('call');
    this.userSockets.emitToSessions([peerId], 'call:signal', message);
  }

  private async getSessionVisit(visitId: string, sessionId: string): Promise<VisitRow> {
    const visit = await findSessionVisit(this.database, visitId, sessionId);
    if (!visit || !isSessionInCall(visit, sessionId, this.clock.getNow())) {
      throw createNotFoundError('call');
    }
    return visit;
  }
}
