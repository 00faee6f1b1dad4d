import { HttpStatus, Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { subHours } from 'date-fns/subHours';
import type { Logger } from 'pino';
import { Clock } from '../adapters/clock';
import { Database } from '../database/database';
import { ApiError } from '../errors/api-error';
import { JobsService } from '../jobs/jobs.service';
import { LOGGER } from '../logging/logger';
import { AccessLossFilesService, getKeyAtTime } from './access-loss-files.service';
import * as repository from './access-losses.repository';
import { AccessLossesService } from './access-losses.service';
import type { AccessLoss } from './access-losses.tables';

/** Covers a file that was still being written at the checkpoint, and a clock that was set back. */
const CHECKPOINT_MARGIN_HOURS = 24;

type StoredLoss = AccessLoss & { fileKey: string };

/** Finds the losses of access that a restore of the database has undone, and applies them again. */
@Injectable()
export class RestoreRecoveryService implements OnModuleInit {
  constructor(
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly accessLosses: AccessLossesService,
    private readonly files: AccessLossFilesService,
    private readonly jobs: JobsService,
  ) {}

  /** The schedule covers storage that is down at start, and a restore without a restart. */
  onModuleInit(): void {
    this.jobs.registerSchedule('reapply_access_losses', '* * * * *', () => this.reapplyLosses());
  }

  /** Never throws, because doors must open during a storage outage. */
  async reapplyLosses(): Promise<void> {
    const startedAt = this.clock.getNow();
    try {
      const losses = await this.listUndoneLosses();
      let reappliedCount = 0;
      for (const loss of losses) {
        if (!(await this.tryReapplyLoss(loss))) continue;
        await repository.insertLoss(this.database, loss);
        reappliedCount += 1;
      }
      if (reappliedCount === losses.length)
        await repository.saveCheckpoint(this.database, startedAt);
      if (reappliedCount > 0) {
        this.logger.warn({ reappliedCount }, 'Access losses were reapplied after a restore');
      }
    } catch (error) {
      this.logger.error({ error }, 'File storage was not checked for access losses');
    }
  }

  /** Oldest first. */
  private async listUndoneLosses(): Promise<StoredLoss[]> {
    const checkpoint = await repository.findCheckpoint(this.database);
    const since = checkpoint ? subHours(checkpoint, CHECKPOINT_MARGIN_HOURS) : new Date(0);
    const knownKeys = new Set(await repository.selectFileKeys(this.database, getKeyAtTime(since)));
    const undoneLosses: StoredLoss[] = [];
    for (const fileKey of await this.files.listFileKeys(since)) {
      if (!knownKeys.has(fileKey)) undoneLosses.push(...(await this.readUndoneLosses(fileKey)));
    }
    return undoneLosses.sort((first, second) => first.at.getTime() - second.at.getTime());
  }

  private async readUndoneLosses(fileKey: string): Promise<StoredLoss[]> {
    const losses = await this.files.readLosses(fileKey);
    const lossIds = losses.map(({ id }) => id);
    const appliedIds = new Set(await repository.selectAppliedIds(this.database, lossIds));
    return losses.filter(({ id }) => !appliedIds.has(id)).map((loss) => ({ ...loss, fileKey }));
  }

  private async tryReapplyLoss(loss: StoredLoss): Promise<boolean> {
    try {
      await this.accessLosses.runHandler(loss);
      return true;
    } catch (error) {
      if (error instanceof ApiError && error.statusCode === HttpStatus.NOT_FOUND) return true;
      this.logger.error(
        { error, kind: loss.kind, lossId: loss.id },
        'Access loss was not reapplied',
      );
      return false;
    }
  }
}
