import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import type { Logger } from 'pino';
import { Clock } from '../adapters/clock';
import type { Mailer } from '../adapters/mailer';
import type { SmsGateway } from '../adapters/sms-gateway';
import { Database } from '../database/database';
import { JobsService } from '../jobs/jobs.service';
import { LOGGER } from '../logging/logger';
import * as repository from './sent-messages.repository';
import type { MessageChannel } from './sent-messages.tables';

/** Counts everything that Mailer and SmsGateway send, so that the outbox knows what quota is left. */
@Injectable()
export class SentMessagesService implements OnModuleInit {
  constructor(
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSchedule('delete_expired_message_counts', '35 3 * * *', () =>
      repository.deleteExpiredCounts(this.database, this.clock.getNow()),
    );
  }

  createCountingMailer(mailer: Mailer): Mailer {
    return {
      sendMail: async (message) => {
        await mailer.sendMail(message);
        await this.countMessage('email');
      },
    };
  }

  createCountingSmsGateway(smsGateway: SmsGateway): SmsGateway {
    return {
      sendSms: async (message) => {
        await smsGateway.sendSms(message);
        await this.countMessage('sms');
      },
    };
  }

  /** Never throws, because the message has been sent. */
  private async countMessage(channel: MessageChannel): Promise<void> {
    try {
      await repository.incrementSentCount(this.database, channel, this.clock.getNow());
    } catch (error) {
      this.logger.warn({ error, channel }, 'Sent message was not counted');
    }
  }
}
