import type { Notification } from '@foyer/contracts/notifications';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { JobsService } from '#platform/jobs/jobs.service';
import { truncateText } from '../truncate-text';
import {
  deleteNotificationsBefore,
  deleteSubjectNotifications,
} from './notification-erasure.repository';
import { type NotificationMessages, toTextColumns } from './notification-text';
import * as repository from './notifications.repository';
import { SEND_PUSHES_JOB } from './push-job';
import { type RecipientFilter, selectRecipients } from './recipients.repository';

const MAX_BODY_LENGTH = 200;
const RETENTION_DAYS = 90;

type NotificationText = Pick<Notification, 'title' | 'body'>;
type NotificationContent = NotificationMessages & Pick<Notification, 'type' | 'subject'>;

@Injectable()
export class NotificationsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSchedule('delete_old_notifications', '40 3 * * *', () =>
      this.deleteOldNotifications(),
    );
  }

  /**
   * Stores one notification per recipient and pushes it after the commit. Ended memberships and
   * users who muted its type are skipped.
   */
  async notifyMembers(
    transaction: Transaction,
    filter: RecipientFilter,
    notification: NotificationContent,
  ): Promise<void> {
    const content = { ...notification, ...toTextColumns(notification) };
    const recipients = await selectRecipients(
      transaction,
      filter,
      content.type,
      this.clock.getNow(),
    );
    const sharedFields = {
      titleMessage: content.titleMessage,
      bodyMessage: content.bodyMessage,
      role: filter.role,
      type: content.type,
      title: content.title,
      body: truncateText(content.body, MAX_BODY_LENGTH),
      subjectKind: content.subject.kind,
      subjectId: content.subject.id,
      createdAt: this.clock.getNow(),
    };
    const allowsEmail = filter.role === 'resident' && !filter.isUrgent;
    const rows = recipients.map(({ membershipId, hasPushToken, isEmailed }) => ({
      ...sharedFields,
      membershipId,
      isPushPending: hasPushToken,
      isEmailPending: allowsEmail && isEmailed,
    }));
    await repository.insertNotifications(transaction, rows);
    if (rows.some((row) => row.isPushPending)) {
      await this.jobs.enqueueJob(transaction, SEND_PUSHES_JOB, {});
    }
  }

  /** Corrects the inbox items that have an edited subject's previous title, without a new push. */
  updateNotifications(
    transaction: Transaction,
    previous: { subjectId: string; title: string },
    { title, body }: NotificationText,
  ): Promise<void> {
    return repository.updateSubjectNotifications(transaction, previous, {
      title,
      body: truncateText(body, MAX_BODY_LENGTH),
    });
  }

  /** Removes deleted subjects from every inbox. */
  async deleteNotifications(transaction: Transaction, ...subjectIds: string[]): Promise<void> {
    if (subjectIds.length > 0) await deleteSubjectNotifications(transaction, subjectIds);
  }

  deleteOldNotifications(): Promise<void> {
    const cutoff = subDays(this.clock.getNow(), RETENTION_DAYS);
    return deleteNotificationsBefore(this.database, cutoff);
  }
}
