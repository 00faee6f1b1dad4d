import type { Notice } from '@foyer/contracts/notices';
import { hasPermission } from '@foyer/contracts/permissions';
import { and, eq, getTableColumns, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { buildings } from '#identity/buildings/buildings.tables';
import type { MemberPrincipal } from '#platform/principals/principals';
import { type NoticeRow, noticeReceipts, notices } from './notices.tables';

const buildingNameQuery = sql`
  select ${buildings.name} from ${buildings}
  where ${buildings.id} = any(${notices.buildingIds}) order by lower(${buildings.name})`;

// false sorts first, so one index entry decides. The result is null for a post without a receipt.
const isSentToEveryHousehold = sql`(
  select ${noticeReceipts.isSent} from ${noticeReceipts}
  where ${noticeReceipts.noticeId} = ${notices.id} order by ${noticeReceipts.isSent} limit 1)`;

const { searchText, ...noticeColumns } = getTableColumns(notices);

export const noticeSelection = {
  ...noticeColumns,
  buildings: sql<string[]>`array(${buildingNameQuery})`,
  pushSent: sql<boolean>`${notices.isFannedOut} and coalesce(${isSentToEveryHousehold}, false)`,
};

export type SelectedNotice = NoticeRow & Pick<Notice, 'buildings' | 'pushSent'>;

/** `building` is a name, or a column that holds one. */
export function isAddressedToBuilding(building: string | null | SQLWrapper): SQL {
  return sql`(cardinality(${notices.buildingIds}) = 0 or ${building} in (${buildingNameQuery}))`;
}

/** Every read of posts for a member has this condition. Staff who write posts see them all. */
export function isVisibleToMember(member: MemberPrincipal): SQL | undefined {
  return and(
    eq(notices.communityId, member.communityId),
    hasPermission(member, 'notices.post') ? undefined : isAddressedToBuilding(member.building),
  );
}
