import { and, desc, eq, not, sql } from 'drizzle-orm';
import { communities } from '../communities/communities.tables';
import type { Executor } from '../database/database';
import { getOnlyRow } from '../database/get-only-row';
import { prepareQuery } from '../database/prepare-query';
import { type NoticeRow, notices } from '../notices/notices.tables';
import { notifications } from '../notifications/notifications.tables';
import type { MemberPrincipal } from '../principals/principals';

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
