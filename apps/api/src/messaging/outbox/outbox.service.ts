import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import type { Logger } from 'pino';
import * as z from 'zod';
import { Clock } from '#platform/adapters/clock';
import { SenderUnavailableError } from '#platform/adapters/sender-unavailable-error';
import { CONFIG, type Config } from '#platform/config/config';
import { Database, type Transaction } from '#platform/database/database';
import { type JobDefinition, JobsService } from '#platform/jobs/jobs.service';
import { LOGGER } from '#platform/logging/logger';
import { countSentMessages } from '#platform/sent-messages/sent-messages.repository';
import {
  MESSAGE_CHANNELS,
  type MessageChannel,
} from '#platform/sent-messages/sent-messages.tables';
import * as repository from './outbox.repository';
import type { OutboxMessageRow, OutboxPriority } from './outbox.tables';
import { getSendingQuota } from './sending-quota';

const MAX_ATTEMPTS = 6;
/** Their delays add up to about three and a half days. */
const MAX_DEFERRALS = 10;
const RETRY_DELAY_MINUTES = 5;
const PAUSE_MINUTES = 1;

/** One message per job, so that a large batch does not delay other jobs. */
const SEND_NEXT_MESSAGE_JOB: JobDefinition<{ channel: MessageChannel }> = {
  name: 'send_next_outbox_message',
  payloadSchema: z.object({ channel: z.enum(MESSAGE_CHANNELS) }),
};

export interface OutboxMessageKind<Payload> {
  /** Stored with each queued message, so never rename one. */
  name: string;
  channel: MessageChannel;
  priority: OutboxPriority;
  /** Ids, never an address or a secret: a message can wait for days, and outlive its recipient's account. */
  payloadSchema: z.ZodType<Payload>;
}

interface MessageHandler<Payload> {
  /** Calls Mailer or SmsGateway once, or not at all if the message is no longer needed. */
  sendMessage(payload: Payload): Promise<void>;
  /** Called when the last attempt has failed. */
  onFailure?(payload: Payload): Promise<void>;
}

/** Sends bulk mail and texts one at a time, within their share of the sending account's limits. */
@Injectable()
export class OutboxService implements OnModuleInit {
  private readonly handlerByKind = new Map<string, MessageHandler<unknown>>();

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(SEND_NEXT_MESSAGE_JOB, ({ channel }) =>
      this.sendNextMessage(channel),
    );
    this.jobs.registerSchedule('resume_outbox', '* * * * *', () => this.resumeSending());
  }

  /** Call from onModuleInit. */
  registerHandler<Payload>(
    { name, payloadSchema }: OutboxMessageKind<Payload>,
    handler: MessageHandler<Payload>,
  ): void {
    this.handlerByKind.set(name, {
      sendMessage: (payload) => handler.sendMessage(payloadSchema.parse(payload)),
      onFailure: async (payload) => handler.onFailure?.(payloadSchema.parse(payload)),
    });
  }

  /** Queues one message per payload. Each is sent at least once. */
  async enqueueMessages<Payload>(
    transaction: Transaction,
    { name, channel, priority }: OutboxMessageKind<Payload>,
    payloads: Payload[],
  ): Promise<void> {
    if (payloads.length === 0) return;
    const fields = { kind: name, channel, priority, nextAttemptAt: this.clock.getNow() };
    await repository.insertMessages(
      transaction,
      payloads.map((payload) => ({ ...fields, payload })),
    );
    await this.jobs.enqueueJob(transaction, SEND_NEXT_MESSAGE_JOB, { channel });
  }

  /** Continues after a pause, a retry delay or a used-up quota. */
  async resumeSending(): Promise<void> {
    for (const channel of MESSAGE_CHANNELS) await this.sendNextMessage(channel);
  }

  private async sendNextMessage(channel: MessageChannel): Promise<void> {
    const message = await this.claimNextMessage(channel);
    if (!message) return;
    try {
      await this.getHandler(message.kind).sendMessage(message.payload);
      await repository.deleteMessage(this.database, message.id);
    } catch (error) {
      if (error instanceof SenderUnavailableError) {
        this.logger.warn({ error, channel }, 'Outbox is paused, because the sender is unavailable');
        return this.deferMessage(message);
      }
      this.logger.warn({ error, kind: message.kind }, 'Outbox message was not sent');
      await this.countFailedAttempt(message);
    }
    await repository.updatePausedUntil(this.database, channel, null);
    await this.jobs.enqueueJob(this.database, SEND_NEXT_MESSAGE_JOB, { channel });
  }

  /** Pauses the channel and schedules the retry beforehand, which also covers a process that dies. */
  private claimNextMessage(channel: MessageChannel): Promise<OutboxMessageRow | undefined> {
    return this.database.runTransaction(async (transaction) => {
      const { pausedUntil } = await repository.lockChannel(transaction, channel);
      const now = this.clock.getNow();
      if (pausedUntil && pausedUntil > now) return undefined;
      const message = await repository.findNextMessage(transaction, channel, now);
      if (!message || !(await this.isWithinQuota(transaction, message))) return undefined;

      await repository.updatePausedUntil(transaction, channel, addMinutes(now, PAUSE_MINUTES));
      const nextAttemptAt = addMinutes(now, RETRY_DELAY_MINUTES);
      await repository.updateMessage(transaction, message.id, { nextAttemptAt });
      return message;
    });
  }

  private async isWithinQuota(
    transaction: Transaction,
    message: OutboxMessageRow,
  ): Promise<boolean> {
    const { channel, priority } = message;
    const quota = getSendingQuota(this.config, message);
    const sent = await countSentMessages(transaction, channel, this.clock.getNow());
    if (sent.perDay >= quota.perDay) {
      this.logger.warn({ channel, priority }, 'Outbox has used its share of the daily limit');
      return false;
    }
    return sent.perMinute < quota.perMinute;
  }

  /**
   * The delay doubles each time, because a sender can answer one recipient's message as if it were
   * down. A few such messages at a fixed delay would keep the channel paused for lower priorities.
   */
  private deferMessage(message: OutboxMessageRow): Promise<void> {
    const { deferralCount } = message;
    if (deferralCount >= MAX_DEFERRALS) return this.failMessage(message);
    return repository.updateMessage(this.database, message.id, {
      deferralCount: deferralCount + 1,
      nextAttemptAt: addMinutes(this.clock.getNow(), RETRY_DELAY_MINUTES * 2 ** deferralCount),
    });
  }

  private countFailedAttempt(message: OutboxMessageRow): Promise<void> {
    const failedAttemptCount = message.failedAttemptCount + 1;
    if (failedAttemptCount >= MAX_ATTEMPTS) return this.failMessage(message);
    return repository.updateMessage(this.database, message.id, { failedAttemptCount });
  }

  private async failMessage(message: OutboxMessageRow): Promise<void> {
    await this.getHandler(message.kind).onFailure?.(message.payload);
    await repository.deleteMessage(this.database, message.id);
  }

  private getHandler(kind: string): MessageHandler<unknown> {
    const handler = this.handlerByKind.get(kind);
    if (!handler) throw new Error(`No handler is registered for message kind "${kind}"`);
    return handler;
  }
}
