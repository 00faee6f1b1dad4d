import { idSchema } from '@foyer/contracts/common';
import type { RetentionPreview } from '@foyer/contracts/retention';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import * as z from 'zod';
import {
  AccessLossesService,
  type AccessLossKind,
} from '#platform/access-losses/access-losses.service';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { type JobDefinition, JobsService } from '#platform/jobs/jobs.service';
import { selectCommunity } from '../communities/communities.repository';
import { CommunitiesService } from '../communities/communities.service';
import { lockRetention } from '../locks';
import { PersonalDataService, type RetentionRule } from '../personal-data/personal-data.service';
import * as repository from './retention.repository';

const BATCH_SIZE = 1000;
/** A shutdown waits for the running job, so a large backlog is spread over many. */
const MAX_BATCHES_PER_JOB = 20;

const APPLY_RETENTION_JOB: JobDefinition<{ communityId: string }> = {
  name: 'apply_retention',
  payloadSchema: z.object({ communityId: idSchema }),
  maxAttempts: 3,
};

const RETENTION_CHOSEN: AccessLossKind<repository.RetentionChoice> = {
  name: 'retention_chosen',
  payloadSchema: z.object({ communityId: idSchema, accessLogRetentionDays: z.int().nullable() }),
};

/** Runs the modules' retention rules with each community's period. */
@Injectable()
export class RetentionService implements OnModuleInit {
  constructor(
    private readonly accessLosses: AccessLossesService,
    private readonly clock: Clock,
    private readonly communities: CommunitiesService,
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly personalData: PersonalDataService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSchedule('enqueue_retention_jobs', '7 * * * *', () =>
      this.enqueueRetentionJobs(),
    );
    this.jobs.registerHandler(APPLY_RETENTION_JOB, ({ communityId }) =>
      this.applyRetention(communityId),
    );
    this.communities.retentionChosen.addHandler(async (transaction, community) => {
      const { id: communityId, accessLogRetentionDays } = community;
      await this.accessLosses.recordLoss(transaction, RETENTION_CHOSEN, {
        communityId,
        accessLogRetentionDays,
      });
      await this.jobs.enqueueJob(transaction, APPLY_RETENTION_JOB, { communityId });
    });
    this.accessLosses.registerHandler(RETENTION_CHOSEN, (choice) =>
      repository.saveRetentionChoice(this.database, choice),
    );
  }

  async previewRetention(communityId: string, retentionDays: number): Promise<RetentionPreview> {
    const scope = { communityId, cutoff: subDays(this.clock.getNow(), retentionDays) };
    const counts = { accessEventCount: 0, visitCount: 0, keyCount: 0, formerResidentCount: 0 };
    for (const { preview } of this.personalData.retentionRules) {
      if (preview) counts[preview.fieldName] = await preview.countRows(this.database, scope);
    }
    return counts;
  }

  async enqueueRetentionJobs(): Promise<void> {
    for (const communityId of await repository.selectCommunityIdsWithLimit(this.database)) {
      await this.jobs.enqueueJob(this.database, APPLY_RETENTION_JOB, { communityId });
    }
  }

  private async applyRetention(communityId: string): Promise<void> {
    let batchCount = 0;
    for (const rule of this.personalData.retentionRules) {
      while ((await this.eraseBatch(communityId, rule)) > 0) {
        batchCount += 1;
        if (batchCount === MAX_BATCHES_PER_JOB) {
          return this.jobs.enqueueJob(this.database, APPLY_RETENTION_JOB, { communityId });
        }
      }
    }
  }

  /** Reads the period for each batch, so that a manager who lengthens it stops the erasure at once. */
  private eraseBatch(communityId: string, rule: RetentionRule): Promise<number> {
    return this.database.runTransaction(async (transaction) => {
      await lockRetention(transaction, communityId);
      const { accessLogRetentionDays } = await selectCommunity(transaction, communityId);
      if (accessLogRetentionDays === null) return 0;
      const cutoff = subDays(this.clock.getNow(), accessLogRetentionDays);
      return rule.eraseBatch(transaction, { communityId, cutoff, batchSize: BATCH_SIZE });
    });
  }
}
