import type { Notification } from '@foyer/contracts/notifications';
import type { Role } from '@foyer/contracts/users';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { JobsService } from '#platform/jobs/jobs.service';
import {
  deleteNotificationsBefore,
  deleteSubjectNotifications,
} from './notification-erasure.repository';
import * as repository from './notifications.repository';

const MAX_BODY_LENGTH = 200;
const RETENTION_DAYS = 90;

interface Recipients {
  communityId: string;
  /** The role in which a tap opens the subject. "resident" includes a manager who has a unit. */
  role: Role;
  /** Defaults to every membership of the community that has `role`. */
  membershipIds?: string[];
  /** The user whose action is being announced. */
  excludedUserId?: string;
}

type NotificationText = Pick<Notification, 'title' | 'body'>;
type NotificationContent = NotificationText & Pick<Notification, 'type' | 'subject'>;

function truncateBody(body: string): string {
  const codePoints = [...body];
  if (codePoints.length <= MAX_BODY_LENGTH) return body;
  return `${codePoints.slice(0, MAX_BODY_LENGTH - 1).join('')}…`;
}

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
   * users who muted `content.type` are skipped.
   */
  async notifyMembers(
    transaction: Transaction,
    { communityId, role, membershipIds, excludedUserId }: Recipients,
    content: NotificationContent,
  ): Promise<void> {
    await repository.insertNotifications(transaction, {
      communityId,
      role,
      membershipIds,
      excludedUserId: excludedUserId ?? null,
      type: content.type,
      title: content.title,
      body: truncateBody(content.body),
      subjectKind: content.subject.kind,
      subjectId: content.subject.id,
      createdAt: this.clock.getNow(),
    });
  }

  /** Corrects the inbox items of an edited subject, without a new push. */
  updateNotifications(
    transaction: Transaction,
    subjectId: string,
    { title, body }: NotificationText,
  ): Promise<void> {
    return repository.updateSubjectNotifications(transaction, subjectId, {
      title,
      body: truncateBody(body),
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
