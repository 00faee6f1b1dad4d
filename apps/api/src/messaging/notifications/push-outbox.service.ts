import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { addSeconds } from 'date-fns/addSeconds';
import type { Logger } from 'pino';
import { Clock } from '#platform/adapters/clock';
import { PushGateway } from '#platform/adapters/push-gateway';
import { Database } from '#platform/database/database';
import { JobsService } from '#platform/jobs/jobs.service';
import { LOGGER } from '#platform/logging/logger';
import * as repository from './notifications.repository';
import { SEND_PUSHES_JOB } from './push-job';
import { toNotification } from './to-notification';

const BATCH_SIZE = 100;
const LEASE_SECONDS = 30;

/** Hands each stored notification to PushGateway at least once. */
@Injectable()
export class PushOutboxService implements OnModuleInit {
  constructor(
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly pushGateway: PushGateway,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(SEND_PUSHES_JOB, () => this.sendPendingPushes());
    // Retries the pushes whose lease expired, because the gateway failed or the process was killed.
    this.jobs.registerSchedule('retry_pending_pushes', '* * * * *', () => this.sendPendingPushes());
  }

  async sendPendingPushes(): Promise<void> {
    let claimedCount = BATCH_SIZE;
    while (claimedCount === BATCH_SIZE) claimedCount = await this.sendNextBatch();
  }

  private async sendNextBatch(): Promise<number> {
    const now = this.clock.getNow();
    const pushes = await repository.claimPendingPushes(this.database, {
      now,
      leaseExpiresAt: addSeconds(now, LEASE_SECONDS),
      batchSize: BATCH_SIZE,
    });
    const sentIds: string[] = [];
    // One at a time, so that unlock commands never queue behind a large fan-out.
    for (const { notification, userId, communityId, locale } of pushes) {
      try {
        await this.pushGateway.send(userId, toNotification(notification, communityId, locale));
        sentIds.push(notification.id);
      } catch (error) {
        this.logger.warn({ error, notificationId: notification.id }, 'PushGateway.send failed');
      }
    }
    if (sentIds.length > 0) await repository.markPushesSent(this.database, sentIds);
    return pushes.length;
  }
}
