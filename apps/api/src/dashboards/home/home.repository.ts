import { and, desc, eq, not } from 'drizzle-orm';
import { notifications } from '#messaging/notifications/notifications.tables';
import type { Executor } from '#platform/database/database';
import { type NoticeRow, notices } from '#resident-services/notices/notices.tables';

export async function findLatestNotice(
  { orm }: Executor,
  communityId: string,
): Promise<NoticeRow | undefined> {
  const [notice] = await orm
    .select()
    .from(notices)
    .where(eq(notices.communityId, communityId))
    .orderBy(desc(notices.createdAt), desc(notices.id))
    .limit(1);
  return notice;
}

export function countUnreadNotifications({ orm }: Executor, membershipId: string): Promise<number> {
  return orm.$count(
    notifications,
    and(eq(notifications.membershipId, membershipId), not(notifications.isRead)),
  );
}
