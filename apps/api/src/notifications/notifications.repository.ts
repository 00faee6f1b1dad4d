import {
  and,
  eq,
  exists,
  inArray,
  isNull,
  lt,
  lte,
  ne,
  notExists,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import type { Executor } from '../database/database';
import { createValuePlaceholder } from '../database/placeholders';
import { prepareQuery } from '../database/prepare-query';
import { isCurrentMembership, memberships } from '../memberships/memberships.tables';
import { pushTokens } from '../push/push.tables';
import {
  mutedNotificationTypes,
  type NotificationRow,
  notifications,
} from './notifications.tables';

type InsertParameters = Omit<
  NotificationRow,
  'id' | 'membershipId' | 'isRead' | 'isPushPending' | 'pushLeaseExpiresAt'
> & {
  communityId: string;
  membershipIds: string[] | undefined;
  excludedUserId: string | null;
};

interface InsertQuery {
  execute(parameters: InsertParameters): Promise<{ isPushPending: boolean }[]>;
}

interface PendingPush {
  notification: NotificationRow;
  userId: string;
  communityId: string;
}

function prepareInsertQuery(name: string, isRecipient: SQL): (executor: Executor) => InsertQuery {
  const type = sql`${sql.placeholder('type')}::notification_type`;
  return prepareQuery(name, (orm) => {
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
    return orm
      .insert(notifications)
      .select(rows)
      .returning({ isPushPending: notifications.isPushPending });
  });
}

const insertQueries = {
  memberships: prepareInsertQuery(
    'notify_memberships',
    sql`${memberships.id} = any(${sql.placeholder('membershipIds')})`,
  ),
  manager: prepareInsertQuery('notify_managers', sql`${memberships.role} = 'manager'`),
  resident: prepareInsertQuery('notify_residents', sql`${memberships.unitId} is not null`),
};

/** Returns whether any recipient has a push token. */
export async function insertNotifications(
  executor: Executor,
  parameters: InsertParameters,
): Promise<boolean> {
  const insertQuery = insertQueries[parameters.membershipIds ? 'memberships' : parameters.role];
  const rows = await insertQuery(executor).execute(parameters);
  return rows.some((row) => row.isPushPending);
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

export async function markPushesSent({ orm }: Executor, notificationIds: string[]): Promise<void> {
  await orm
    .update(notifications)
    .set({ isPushPending: false, pushLeaseExpiresAt: null })
    .where(inArray(notifications.id, notificationIds));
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

export async function deleteSubjectNotifications(
  { orm }: Executor,
  subjectId: string,
): Promise<void> {
  await orm.delete(notifications).where(eq(notifications.subjectId, subjectId));
}

export async function deleteMembershipNotifications(
  { orm }: Executor,
  membershipId: string,
): Promise<void> {
  await orm.delete(notifications).where(eq(notifications.membershipId, membershipId));
}

export async function deleteNotificationsBefore({ orm }: Executor, cutoff: Date): Promise<void> {
  await orm.delete(notifications).where(lt(notifications.createdAt, cutoff));
}
