import type { PageQuery } from '@foyer/contracts/common';
import { and, desc, eq, not, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { getCursorParameters, isBeforeCursor } from '#platform/database/pagination';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { type NotificationRow, notifications } from './notifications.tables';
import { skipLockedNotifications } from './skip-locked';

const isInInbox = eq(notifications.membershipId, sql.placeholder('membershipId'));

const inboxPageQuery = prepareQuery('inbox_page', (orm) =>
  orm
    .select()
    .from(notifications)
    .where(and(isInInbox, isBeforeCursor(notifications.createdAt, notifications.id)))
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(sql.placeholder('rowLimit')),
);

export function selectInboxPage(
  executor: Executor,
  membershipId: string,
  query: PageQuery,
): Promise<NotificationRow[]> {
  return inboxPageQuery(executor).execute({ membershipId, ...getCursorParameters(query) });
}

const markReadQuery = prepareQuery('mark_notification_read', (orm) =>
  orm
    .update(notifications)
    .set({ isRead: true })
    .where(and(isInInbox, eq(notifications.id, sql.placeholder('notificationId')))),
);

/** Returns whether the membership has such a notification. */
export async function markNotificationRead(
  executor: Executor,
  membershipId: string,
  notificationId: string,
): Promise<boolean> {
  const { rowCount } = await markReadQuery(executor).execute({ membershipId, notificationId });
  return rowCount === 1;
}

const markInboxReadQuery = prepareQuery('mark_inbox_read', (orm) =>
  orm
    .update(notifications)
    .set({ isRead: true })
    .where(skipLockedNotifications(and(isInInbox, not(notifications.isRead)))),
);

export async function markInboxRead(executor: Executor, membershipId: string): Promise<void> {
  await markInboxReadQuery(executor).execute({ membershipId });
}
