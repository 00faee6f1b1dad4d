import { idSchema } from '@foyer/contracts/common';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { Database, type Transaction } from '#platform/database/database';
import { type JobDefinition, JobsService } from '#platform/jobs/jobs.service';
import * as repository from './notices.repository';

const FAN_OUT_JOB: JobDefinition<{ noticeId: string }> = {
  name: 'fan_out_notice',
  payloadSchema: z.object({ noticeId: idSchema }),
};

/** Notifies a community's residents of a notice, exactly once. */
@Injectable()
export class NoticeFanOutService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly notifications: NotificationsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(FAN_OUT_JOB, ({ noticeId }) => this.notifyResidents(noticeId));
    // A failed job is retried with exponential backoff. This limits a notice's delay to a minute.
    this.jobs.registerSchedule('send_unsent_notices', '* * * * *', () => this.sendUnsentNotices());
  }

  enqueueFanOut(transaction: Transaction, noticeId: string): Promise<void> {
    return this.jobs.enqueueJob(transaction, FAN_OUT_JOB, { noticeId });
  }

  async sendUnsentNotices(): Promise<void> {
    const noticeIds = await repository.selectUnsentNoticeIds(this.database);
    for (const noticeId of noticeIds) await this.notifyResidents(noticeId);
  }

  private notifyResidents(noticeId: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const notice = await repository.claimUnsentNotice(transaction, noticeId);
      if (!notice) return;
      await this.notifications.notifyMembers(
        transaction,
        { communityId: notice.communityId, role: 'resident', excludedUserId: notice.authorId },
        {
          type: `${notice.kind}_notice`,
          title: notice.title,
          body: notice.body,
          subject: { kind: 'notice', id: notice.id },
        },
      );
    });
  }
}
