import {
  Inject,
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import type { Logger } from 'pino';
import { KioskSockets } from '#access/kiosks/kiosk-sockets';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { LOGGER } from '#platform/logging/logger';
import { ParticipantSockets } from '../ringing/participant-sockets';
import { CallRingingService } from './call-ringing.service';
import { isCallOverdue } from './call-rules';
import { CallsService } from './calls.service';
import { selectOpenVisits, updateSeenAt } from './visits.repository';
import type { VisitRow } from './visits.tables';

const SWEEP_INTERVAL_MS = 1000;

/**
 * Ends calls that have expired or lost a participant, and starts overdue fallbacks. Every process
 * sweeps every call from its stored times, so a timeout survives a restart. A job would stay locked
 * after its process was killed.
 */
@Injectable()
export class CallTimeoutsService implements OnApplicationBootstrap, OnModuleDestroy {
  private timer: NodeJS.Timeout | undefined;
  private pendingSweep: Promise<void> | undefined;

  constructor(
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly calls: CallsService,
    private readonly kioskSockets: KioskSockets,
    private readonly participantSockets: ParticipantSockets,
    private readonly ringing: CallRingingService,
  ) {}

  onApplicationBootstrap(): void {
    this.timer = setInterval(() => this.startSweep(), SWEEP_INTERVAL_MS).unref();
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.timer);
    await this.pendingSweep;
  }

  async sweepCalls(): Promise<void> {
    const now = this.clock.getNow();
    const visits = await selectOpenVisits(this.database.entryPath);
    for (const visit of visits) await this.recordLocalParticipants(visit, now);
    for (const { id } of visits.filter((visit) => isCallOverdue(visit, now))) {
      await this.calls.changeCall(id, async (transaction, call) => {
        // The call may have been answered, or a participant seen, since it was selected.
        if (isCallOverdue(call.visit, now)) await this.calls.endCall(transaction, call);
      });
    }
    if (visits.length > 0) await this.ringing.startDueFallbacks();
  }

  private startSweep(): void {
    this.pendingSweep ??= this.sweepCalls()
      .catch((error: unknown) => this.logger.warn({ error }, 'Calls were not swept'))
      .finally(() => {
        this.pendingSweep = undefined;
      });
  }

  private async recordLocalParticipants(
    { id, kioskId, answeringParticipantId }: VisitRow,
    now: Date,
  ): Promise<void> {
    if (this.kioskSockets.hasLocalKiosk(kioskId)) {
      await updateSeenAt(this.database.entryPath, id, { kioskSeenAt: now });
    }
    if (
      answeringParticipantId &&
      this.participantSockets.hasLocalParticipant(answeringParticipantId)
    ) {
      await updateSeenAt(this.database.entryPath, id, { residentSeenAt: now });
    }
  }
}
