import type { PageQuery } from '@foyer/contracts/common';
import { and, desc, eq, not } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { buildCursorCondition } from '#platform/database/pagination';
import { type NotificationRow, notifications } from './notifications.tables';
import { skipLockedNotifications } from './skip-locked';

export function selectInboxPage(
  { orm }: Executor,
  membershipId: string,
  { cursor, limit }: PageQuery,
): Promise<NotificationRow[]> {
  return orm
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.membershipId, membershipId),
        buildCursorCondition(cursor, notifications.createdAt, notifications.id),
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(limit + 1);
}

/** Returns its subjectId, or undefined if the membership has no such notification. */
export async function markNotificationRead(
  { orm }: Executor,
  membershipId: string,
  notificationId: string,
): Promise<string | undefined> {
  const [row] = await orm
    .update(notifications)
    .set({ isRead: true })
    .where(and(eq(notifications.membershipId, membershipId), eq(notifications.id, notificationId)))
    .returning({ subjectId: notifications.subjectId });
  return row?.subjectId;
}

export async function markInboxRead(
  { orm }: Executor,
  membershipId: string,
  subjectId?: string,
): Promise<void> {
  const isUnread = and(
    eq(notifications.membershipId, membershipId),
    not(notifications.isRead),
    subjectId ? eq(notifications.subjectId, subjectId) : undefined,
  );
  await orm.update(notifications).set({ isRead: true }).where(skipLockedNotifications(isUnread));
}
