import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import type { Logger } from 'pino';
import * as z from 'zod';
import { Clock } from '#platform/adapters/clock';
import { Mailer } from '#platform/adapters/mailer';
import { CONFIG, type Config } from '#platform/config/config';
import { Database, type Executor } from '#platform/database/database';
import { type JobDefinition, JobsService } from '#platform/jobs/jobs.service';
import { LOGGER } from '#platform/logging/logger';
import { createInviteMail } from './invite-mail';
import * as repository from './invite-outbox.repository';
import { InvitesService } from './invites.service';

const MAX_SEND_ATTEMPTS = 6;
const RETRY_DELAY_MINUTES = 5;

const SEND_INVITE_JOB: JobDefinition<unknown> = {
  name: 'send_next_invite',
  payloadSchema: z.unknown(),
};

/** Mails invites one per job, so that a large batch does not delay other jobs. */
@Injectable()
export class InviteOutboxService implements OnModuleInit {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly invites: InvitesService,
    private readonly jobs: JobsService,
    private readonly mailer: Mailer,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(SEND_INVITE_JOB, () => this.sendNextInvite());
    this.jobs.registerSchedule('retry_unsent_invites', '*/5 * * * *', () => this.sendNextInvite());
  }

  enqueueDelivery(executor: Executor): Promise<void> {
    return this.jobs.enqueueJob(executor, SEND_INVITE_JOB, {});
  }

  /** Each attempt gives the invite a new code, so no code is stored while it waits. */
  async sendNextInvite(): Promise<void> {
    const { inviteCode, codeHash } = this.invites.createCode();
    const invite = await this.startSendAttempt(codeHash);
    if (!invite) return;
    try {
      await this.mailer.sendMail(createInviteMail(invite, inviteCode, this.config.PUBLIC_URL));
      await repository.markInviteSent(this.database, invite.id, this.clock.getNow());
    } catch (error) {
      this.logger.warn({ error, inviteId: invite.id }, 'Invite email was not sent');
    }
    await this.enqueueDelivery(this.database);
  }

  /** Schedules the retry before the attempt, which also covers a process that dies during it. */
  private startSendAttempt(codeHash: string): Promise<repository.UnsentInvite | undefined> {
    const now = this.clock.getNow();
    return this.database.runTransaction(async (transaction) => {
      const invite = await repository.lockNextUnsentInvite(transaction, now);
      if (!invite) return undefined;
      const sendAttemptCount = invite.sendAttemptCount + 1;
      const isLastAttempt = sendAttemptCount >= MAX_SEND_ATTEMPTS;
      await repository.saveSendAttempt(transaction, invite.id, {
        codeHash,
        sendAttemptCount,
        nextSendAt: isLastAttempt ? null : addMinutes(now, RETRY_DELAY_MINUTES),
      });
      return invite;
    });
  }
}
