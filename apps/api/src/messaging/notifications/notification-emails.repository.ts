import type { Locale } from '@foyer/contracts/locales';
import { and, eq, lte, not, sql } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import { memberLocale } from '#identity/memberships/member-locale';
import { hasNotMovedOut, memberships } from '#identity/memberships/memberships.tables';
import { users } from '#identity/users/users.tables';
import type { Executor, Transaction } from '#platform/database/database';
import { type NotificationRow, notifications } from './notifications.tables';
import { skipLockedNotifications } from './skip-locked';

interface UnreadNotification {
  notification: NotificationRow;
  user: { id: string; email: string | null };
  community: { id: string; name: string };
  locale: Locale;
}

export function claimPendingEmails(
  { orm }: Transaction,
  createdBefore: Date,
): Promise<Pick<NotificationRow, 'id' | 'isRead'>[]> {
  const isDue = and(
    sql`${notifications.isEmailPending}`,
    lte(notifications.createdAt, createdBefore),
  );
  return orm
    .update(notifications)
    .set({ isEmailPending: false })
    .where(skipLockedNotifications(isDue))
    .returning({ id: notifications.id, isRead: notifications.isRead });
}

export async function findUnreadNotification(
  { orm }: Executor,
  notificationId: string,
  now: Date,
): Promise<UnreadNotification | undefined> {
  const [row] = await orm
    .select({
      notification: notifications,
      user: { id: users.id, email: users.email },
      community: { id: communities.id, name: communities.name },
      locale: memberLocale,
    })
    .from(notifications)
    .innerJoin(memberships, eq(memberships.id, notifications.membershipId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(communities, eq(communities.id, memberships.communityId))
    .where(
      and(eq(notifications.id, notificationId), not(notifications.isRead), hasNotMovedOut(now)),
    );
  return row;
}
