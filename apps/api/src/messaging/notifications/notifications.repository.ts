import { and, eq, exists, isNull, lte, ne, notExists, or, sql } from 'drizzle-orm';
import { isCurrentMembership, memberships } from '#identity/memberships/memberships.tables';
import type { Executor } from '#platform/database/database';
import { createValuePlaceholder, isAnyOf } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { prepareQueryVariants } from '#platform/database/untyped-prepare-query-variants';
import { buildAddJobCall } from '#platform/jobs/jobs.repository';
import { pushTokens } from '../push/push.tables';
import {
  mutedNotificationTypes,
  type NotificationRow,
  notifications,
} from './notifications.tables';
import { SEND_PUSHES_JOB } from './push-job';
import { skipLockedNotifications } from './skip-locked';

type InsertParameters = Omit<
  NotificationRow,
  'id' | 'membershipId' | 'isRead' | 'isPushPending' | 'pushLeaseExpiresAt'
> & {
  communityId: string;
  membershipIds: string[] | undefined;
  excludedUserId: string | null;
};

interface PendingPush {
  notification: NotificationRow;
  userId: string;
  communityId: string;
}

const addPushJobCall = buildAddJobCall({
  name: SEND_PUSHES_JOB.name,
  payloadJson: '{}',
  delayMs: 0,
  maxAttempts: null,
});

const insertQuery = prepareQueryVariants(
  'notify_members',
  {
    memberships: isAnyOf(memberships.id, 'membershipIds'),
    manager: sql`${memberships.role} = 'manager'`,
    resident: sql`${memberships.unitId} is not null`,
  },
  (orm, isRecipient) => {
    const type = sql`${sql.placeholder('type')}::notification_type`;
    const userTokens = orm
      .select()
      .from(pushTokens)
      .where(eq(pushTokens.userId, memberships.userId));
    const userMutes = orm
      .select()
      .from(mutedNotificationTypes)
      .where(
        and(
          eq(mutedNotificationTypes.userId, memberships.userId),
          eq(mutedNotificationTypes.type, type),
        ),
      );
    const rows = orm
      .select({
        id: sql`gen_random_uuid()`.as('id'),
        membershipId: memberships.id,
        role: sql`${sql.placeholder('role')}::role`.as('role'),
        type: type.as('type'),
        title: sql`${sql.placeholder('title')}::text`.as('title'),
        body: sql`${sql.placeholder('body')}::text`.as('body'),
        subjectKind: sql`${sql.placeholder('subjectKind')}::notification_subject_kind`.as(
          'subject_kind',
        ),
        subjectId: sql`${sql.placeholder('subjectId')}::uuid`.as('subject_id'),
        isRead: sql`false`.as('is_read'),
        isPushPending: exists(userTokens).as('is_push_pending'),
        pushLeaseExpiresAt: sql`null`.as('push_lease_expires_at'),
        createdAt: sql`${sql.placeholder('createdAt')}::timestamptz`.as('created_at'),
      })
      .from(memberships)
      .where(
        and(
          eq(memberships.communityId, sql.placeholder('communityId')),
          isRecipient,
          isCurrentMembership,
          sql`${memberships.userId} is distinct from ${sql.placeholder('excludedUserId')}`,
          notExists(userMutes),
        ),
      );
    const inserted = orm
      .$with('inserted')
      .as(
        orm
          .insert(notifications)
          .select(rows)
          .returning({ isPushPending: notifications.isPushPending }),
      );
    return orm
      .with(inserted)
      .select({ job: addPushJobCall })
      .from(inserted)
      .where(sql`${inserted.isPushPending}`)
      .limit(1);
  },
);

/** The same statement enqueues SEND_PUSHES_JOB if any recipient has a push token. */
export async function insertNotifications(
  executor: Executor,
  parameters: InsertParameters,
): Promise<void> {
  const conditionName = parameters.membershipIds ? 'memberships' : parameters.role;
  await insertQuery(executor, conditionName).execute(parameters);
}

const claimPushesQuery = prepareQuery('claim_pending_pushes', (orm) => {
  const pendingIds = orm
    .select({ id: notifications.id })
    .from(notifications)
    .where(
      and(
        sql`${notifications.isPushPending}`,
        or(
          isNull(notifications.pushLeaseExpiresAt),
          lte(notifications.pushLeaseExpiresAt, sql.placeholder('now')),
        ),
      ),
    )
    .orderBy(notifications.createdAt)
    .limit(sql.placeholder('batchSize'))
    .for('update', { skipLocked: true });
  return orm
    .update(notifications)
    .set({ pushLeaseExpiresAt: createValuePlaceholder('leaseExpiresAt') })
    .from(memberships)
    .where(
      and(
        sql`${notifications.id} = any(array${pendingIds})`,
        eq(memberships.id, notifications.membershipId),
      ),
    )
    .returning({
      notification: notifications,
      userId: memberships.userId,
      communityId: memberships.communityId,
    });
});

/** Other workers skip the claimed rows until `lease.leaseExpiresAt`. */
export function claimPendingPushes(
  executor: Executor,
  lease: { now: Date; leaseExpiresAt: Date; batchSize: number },
): Promise<PendingPush[]> {
  return claimPushesQuery(executor).execute(lease);
}

const markSentQuery = prepareQuery('mark_pushes_sent', (orm) =>
  orm
    .update(notifications)
    .set({ isPushPending: false, pushLeaseExpiresAt: null })
    .where(skipLockedNotifications(isAnyOf(notifications.id, 'notificationIds'))),
);

export async function markPushesSent(executor: Executor, notificationIds: string[]): Promise<void> {
  await markSentQuery(executor).execute({ notificationIds });
}

const updateTextQuery = prepareQuery('update_notification_text', (orm) => {
  const title = createValuePlaceholder('title');
  const body = createValuePlaceholder('body');
  return orm
    .update(notifications)
    .set({ title, body })
    .where(
      and(
        eq(notifications.subjectId, sql.placeholder('subjectId')),
        or(ne(notifications.title, title), ne(notifications.body, body)),
      ),
    );
});

export async function updateSubjectNotifications(
  executor: Executor,
  subjectId: string,
  text: Pick<NotificationRow, 'title' | 'body'>,
): Promise<void> {
  await updateTextQuery(executor).execute({ ...text, subjectId });
}
