import { idSchema } from '@foyer/contracts/common';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import { MembershipsService } from '#identity/memberships/memberships.service';
import { PersonalDataService } from '#identity/personal-data/personal-data.service';
import { UsersService } from '#identity/users/users.service';
import { Database, type Transaction } from '#platform/database/database';
import { type JobDefinition, JobsService } from '#platform/jobs/jobs.service';
import {
  deleteExpiredNotifications,
  deleteMutedTypes,
  deleteUnauthorizedNotifications,
} from './notification-erasure.repository';

const REPEAT_DELAY_MS = 60_000;

const PURGE_INBOX_JOB: JobDefinition<{ membershipId: string }> = {
  name: 'purge_inbox',
  payloadSchema: z.object({ membershipId: idSchema }),
};

@Injectable()
export class NotificationErasureService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly memberships: MembershipsService,
    private readonly personalData: PersonalDataService,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.personalData.registerRetentionRule({ eraseBatch: deleteExpiredNotifications });
    this.users.accountDeleted.addHandler((transaction, { userId }) =>
      deleteMutedTypes(transaction, userId),
    );
    this.memberships.membershipEnded.addHandler((transaction, { id }) =>
      this.purgeInbox(transaction, id),
    );
    this.memberships.roleChanged.addHandler((transaction, { id }) =>
      this.purgeInbox(transaction, id),
    );
    this.jobs.registerHandler(PURGE_INBOX_JOB, ({ membershipId }) =>
      deleteUnauthorizedNotifications(this.database, membershipId),
    );
  }

  /**
   * notifyMembers runs last in its transaction, where locking the recipients could deadlock. So a
   * concurrent write may still add a notification, which the job deletes.
   */
  private async purgeInbox(transaction: Transaction, membershipId: string): Promise<void> {
    await deleteUnauthorizedNotifications(transaction, membershipId);
    const options = { delayMs: REPEAT_DELAY_MS };
    await this.jobs.enqueueJob(transaction, PURGE_INBOX_JOB, { membershipId }, options);
  }
}
