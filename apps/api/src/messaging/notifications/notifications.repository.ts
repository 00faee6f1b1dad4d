import type { Locale } from '@foyer/contracts/locales';
import { and, eq, inArray, isNull, lte, ne, or, sql } from 'drizzle-orm';
import { memberLocale } from '#identity/memberships/member-locale';
import { memberships } from '#identity/memberships/memberships.tables';
import type { Executor, Transaction } from '#platform/database/database';
import { insertRows } from '#platform/database/insert-rows';
import { type NotificationRow, notifications } from './notifications.tables';
import { skipLockedNotifications } from './skip-locked';

interface PendingPush {
  notification: NotificationRow;
  userId: string;
  communityId: string;
  locale: Locale;
}

export async function insertNotifications(
  transaction: Transaction,
  rows: (typeof notifications.$inferInsert)[],
): Promise<void> {
  await insertRows(transaction, notifications, rows);
}

/** Other workers skip the claimed rows until `leaseExpiresAt`. */
export function claimPendingPushes(
  { orm }: Executor,
  { now, leaseExpiresAt, batchSize }: { now: Date; leaseExpiresAt: Date; batchSize: number },
): Promise<PendingPush[]> {
  const pendingIds = orm
    .select({ id: notifications.id })
    .from(notifications)
    .where(
      and(
        sql`${notifications.isPushPending}`,
        or(isNull(notifications.pushLeaseExpiresAt), lte(notifications.pushLeaseExpiresAt, now)),
      ),
    )
    .orderBy(notifications.createdAt)
    .limit(batchSize)
    .for('update', { skipLocked: true });
  return orm
    .update(notifications)
    .set({ pushLeaseExpiresAt: leaseExpiresAt })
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
      locale: memberLocale,
    });
}

export async function markPushesSent({ orm }: Executor, notificationIds: string[]): Promise<void> {
  await orm
    .update(notifications)
    .set({ isPushPending: false, pushLeaseExpiresAt: null })
    .where(skipLockedNotifications(inArray(notifications.id, notificationIds)));
}

export async function updateSubjectNotifications(
  { orm }: Executor,
  previous: Pick<NotificationRow, 'subjectId' | 'title'>,
  { title, body }: Pick<NotificationRow, 'title' | 'body'>,
): Promise<void> {
  await orm
    .update(notifications)
    .set({ title, body })
    .where(
      and(
        eq(notifications.subjectId, previous.subjectId),
        eq(notifications.title, previous.title),
        or(ne(notifications.title, title), ne(notifications.body, body)),
      ),
    );
}
