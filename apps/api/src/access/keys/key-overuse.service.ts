import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subMinutes } from 'date-fns/subMinutes';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { JobsService } from '#platform/jobs/jobs.service';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { tryLockIssuer } from './issuer-lock';
import { KeyNotificationsService } from './key-notifications.service';
import { selectOveruses } from './key-overuse.repository';

const WINDOW_MINUTES = 30;
const MIN_OPENING_COUNT = 20;

const ALERTS_PER_KEY: RateLimit = {
  name: 'sustained_key_use',
  maxAttempts: 1,
  windowSeconds: 3600,
};

/** Reports a key that opens a door again and again while staying within KeyLimitsService's limit. */
@Injectable()
export class KeyOveruseService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly keyNotifications: KeyNotificationsService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSchedule('report_key_overuse', '* * * * *', () => this.reportOveruses());
  }

  async reportOveruses(): Promise<void> {
    const overuses = await selectOveruses(this.database, {
      after: subMinutes(this.clock.getNow(), WINDOW_MINUTES),
      minOpeningCount: MIN_OPENING_COUNT,
    });
    for (const overuse of overuses) {
      if (!(await this.rateLimits.tryConsumeAttempt(ALERTS_PER_KEY, overuse.key.id))) continue;
      await this.database.runTransaction(async (transaction) => {
        if (!(await tryLockIssuer(transaction, overuse.key))) return;
        await this.keyNotifications.notifyOveruse(transaction, overuse, { isPaused: false });
      });
    }
  }
}
