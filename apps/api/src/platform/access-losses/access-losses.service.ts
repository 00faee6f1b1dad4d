import {
  type BeforeApplicationShutdown,
  Inject,
  Injectable,
  type OnModuleInit,
} from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type * as z from 'zod';
import { Clock } from '../adapters/clock';
import { Database, type Transaction } from '../database/database';
import { JobsService } from '../jobs/jobs.service';
import { LOGGER } from '../logging/logger';
import { AccessLossFilesService, getKeyAtTime } from './access-loss-files.service';
import * as repository from './access-losses.repository';
import type { AccessLoss } from './access-losses.tables';

const MAX_LOSSES_PER_FILE = 500;
const RETENTION_DAYS = 400;

export interface AccessLossKind<Payload> {
  /** Stored files depend on `name` and on the payload's shape, so both must stay readable. */
  name: string;
  /** Ids and settings, but no personal data: the files outlive a deleted account. */
  payloadSchema: z.ZodType<Payload>;
}

/** `lostAt` is the time of the original loss. */
type ReapplyHandler<Payload> = (payload: Payload, lostAt: Date) => Promise<unknown>;

/**
 * Keeps a copy of every loss of access in file storage, where restoring an older database cannot
 * undo it. RestoreRecoveryService reapplies the copies that the database lacks.
 */
@Injectable()
export class AccessLossesService implements OnModuleInit, BeforeApplicationShutdown {
  private readonly handlerByKind = new Map<string, ReapplyHandler<unknown>>();
  private readonly copyQueue = pLimit(1);

  constructor(
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly files: AccessLossFilesService,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSchedule('copy_access_losses', '* * * * *', () => this.copyLosses());
    this.jobs.registerSchedule('delete_expired_access_losses', '40 3 * * *', () =>
      this.deleteExpiredLosses(),
    );
  }

  /** Waits for the copies in progress. */
  async beforeApplicationShutdown(): Promise<void> {
    await this.copyQueue(() => undefined);
  }

  /**
   * Call from onModuleInit. After a restore, handlers run in the order of the original losses. One
   * must be idempotent, and may throw a 404 ApiError when the database has no such subject.
   */
  registerHandler<Payload>(kind: AccessLossKind<Payload>, handler: ReapplyHandler<Payload>): void {
    this.handlerByKind.set(kind.name, (payload, lostAt) =>
      handler(kind.payloadSchema.parse(payload), lostAt),
    );
  }

  /** Pass the transaction that takes the access away. */
  async recordLoss<Payload>(
    transaction: Transaction,
    kind: AccessLossKind<Payload>,
    payload: Payload,
  ): Promise<void> {
    await repository.insertLoss(transaction, { kind: kind.name, payload, at: this.clock.getNow() });
    transaction.onCommit(() => {
      // A copy that has not started yet will include this loss.
      if (this.copyQueue.pendingCount === 0) void this.copyLosses();
    });
  }

  async runHandler({ kind, payload, at }: AccessLoss): Promise<void> {
    const handler = this.handlerByKind.get(kind);
    if (!handler) throw new Error(`No handler is registered for access loss kind "${kind}"`);
    await handler(payload, at);
  }

  /** Never throws: a storage outage must not prevent a move-out, and the schedule tries again. */
  copyLosses(): Promise<void> {
    return this.copyQueue(() => this.writeUncopiedLosses()).catch((error: unknown) =>
      this.logger.error({ error }, 'Access losses were not copied to file storage'),
    );
  }

  private async writeUncopiedLosses(): Promise<void> {
    const losses = await repository.selectUncopiedLosses(this.database, MAX_LOSSES_PER_FILE);
    if (losses.length === 0) return;
    const fileKey = await this.files.writeLosses(losses);
    const lossIds = losses.map(({ id }) => id);
    await repository.updateFileKey(this.database, lossIds, fileKey);
    if (losses.length === MAX_LOSSES_PER_FILE) await this.writeUncopiedLosses();
  }

  private async deleteExpiredLosses(): Promise<void> {
    const cutoff = subDays(this.clock.getNow(), RETENTION_DAYS);
    // Files are deleted first, because one without its rows would be reapplied.
    await this.files.deleteFiles(cutoff);
    await repository.deleteLosses(this.database, getKeyAtTime(cutoff));
  }
}
