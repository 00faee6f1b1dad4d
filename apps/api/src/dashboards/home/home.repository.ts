import { and, desc, eq, not, sql } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import { notifications } from '#messaging/notifications/notifications.tables';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import type { MemberPrincipal } from '#platform/principals/principals';
import { type NoticeRow, notices } from '#resident-services/notices/notices.tables';

const homeSummaryQuery = prepareQuery('home_summary', (orm) => {
  const latestNoticeId = orm
    .select({ id: notices.id })
    .from(notices)
    .where(eq(notices.communityId, sql.placeholder('communityId')))
    .orderBy(desc(notices.createdAt), desc(notices.id))
    .limit(1);
  const isUnread = and(
    eq(notifications.membershipId, sql.placeholder('membershipId')),
    not(notifications.isRead),
  );
  return orm
    .select({ latestNotice: notices, unreadNotificationCount: orm.$count(notifications, isUnread) })
    .from(communities)
    .leftJoin(notices, eq(notices.id, latestNoticeId))
    .where(eq(communities.id, sql.placeholder('communityId')));
});

export async function selectHomeSummary(
  executor: Executor,
  { communityId, membershipId }: MemberPrincipal,
): Promise<{ latestNotice: NoticeRow | null; unreadNotificationCount: number }> {
  return getOnlyRow(await homeSummaryQuery(executor).execute({ communityId, membershipId }));
}
