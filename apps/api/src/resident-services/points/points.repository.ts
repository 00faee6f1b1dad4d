import { createTextSchema, idSchema, type PageQuery } from '@foyer/contracts/common';
import type { BalanceQuery, ResidentBalance } from '@foyer/contracts/points';
import { type BalanceSort } from '@foyer/contracts/points';
import { and, asc, count, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import {
  buildMemberUnitIdQuery,
  buildSearchCondition,
  memberSearchText,
  parseSearch,
} from '#identity/memberships/household-search';
import {
  isCommunityMember,
  isCurrentMembership,
  memberships,
} from '#identity/memberships/memberships.tables';
import { unitSortKey, units } from '#identity/units/units.tables';
import { users } from '#identity/users/users.tables';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { createListOrder, type ListOrder } from '#platform/database/list-order';
import { buildCursorCondition, decodeCursor } from '#platform/database/pagination';
import { redemptions } from '../rewards/rewards.tables';
import { type PointsEntryRow, pointsEntries } from './points.tables';

export type ListedEntryRow = PointsEntryRow & { refundedRewardTitle: string | null };
export type ResidentBalanceRow = ResidentBalance & { userId: string };

const balanceSortKeySchema = z.tuple([createTextSchema(200), createTextSchema(200), idSchema]);

const BALANCE_COLUMNS = {
  id: memberships.id,
  userId: memberships.userId,
  displayName: memberships.nameOnRecord,
  unitId: units.id,
  building: units.building,
  unitLabel: units.label,
  pointsBalance: memberships.pointsBalance,
};

export async function insertEntry({ orm }: Transaction, row: PointsEntryRow): Promise<void> {
  await orm.insert(pointsEntries).values(row);
}

export function selectEntryPage(
  { orm }: Executor,
  membershipId: string,
  { cursor, limit }: PageQuery,
): Promise<ListedEntryRow[]> {
  return orm
    .select({ ...getTableColumns(pointsEntries), refundedRewardTitle: redemptions.rewardTitle })
    .from(pointsEntries)
    .leftJoin(
      redemptions,
      and(eq(pointsEntries.reason, 'adjust'), eq(redemptions.id, pointsEntries.refId)),
    )
    .where(
      and(
        eq(pointsEntries.membershipId, membershipId),
        buildCursorCondition(cursor, pointsEntries.at, pointsEntries.id),
      ),
    )
    .orderBy(desc(pointsEntries.at), desc(pointsEntries.id))
    .limit(limit + 1);
}

export async function findAdjustment(
  { orm }: Executor,
  { membershipId, requestId }: { membershipId: string; requestId: string },
): Promise<PointsEntryRow | undefined> {
  const [row] = await orm
    .select()
    .from(pointsEntries)
    .where(
      and(
        eq(pointsEntries.membershipId, membershipId),
        eq(pointsEntries.reason, 'adjust'),
        eq(pointsEntries.refId, requestId),
      ),
    );
  return row;
}

function buildUnitCursorCondition(cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  const [building, label, membershipId] = decodeCursor(cursor, balanceSortKeySchema);
  return sql`(${unitSortKey}, ${memberships.id}) >
    (lower(${building}), length(${label}), lower(${label}), ${membershipId})`;
}

function buildMemberSearchCondition(communityId: string, search: string): SQL | undefined {
  const patterns = parseSearch(search);
  if (!patterns) return undefined;
  const candidateUnitIds = buildMemberUnitIdQuery(communityId, patterns);
  return buildSearchCondition(patterns, memberSearchText, candidateUnitIds);
}

export const BALANCE_ORDERS: Record<BalanceSort, ListOrder<ResidentBalanceRow>> = {
  unit: {
    orderBy: [unitSortKey, asc(memberships.id)],
    buildCursorCondition: buildUnitCursorCondition,
    getSortKey: (row) => [row.building, row.unitLabel, row.id],
  },
  highest_balance: createListOrder(memberships, 'pointsBalance', 'desc'),
};

export function selectBalancePage(
  { orm }: Executor,
  communityId: string,
  { cursor, limit, search, sort }: BalanceQuery,
): Promise<ResidentBalanceRow[]> {
  const order = BALANCE_ORDERS[sort];
  return orm
    .select(BALANCE_COLUMNS)
    .from(units)
    .innerJoin(memberships, and(eq(memberships.unitId, units.id), isCurrentMembership))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(units.communityId, communityId),
        buildMemberSearchCondition(communityId, search),
        order.buildCursorCondition(cursor),
      ),
    )
    .orderBy(...order.orderBy)
    .limit(limit + 1);
}

/** Without a search, PostgreSQL drops the left joins and reads one index. */
export async function countBalances(
  { orm }: Executor,
  communityId: string,
  { search }: BalanceQuery,
): Promise<number> {
  const rows = await orm
    .select({ rowCount: count(memberships.unitId) })
    .from(memberships)
    .leftJoin(units, eq(units.id, memberships.unitId))
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(and(isCommunityMember(communityId), buildMemberSearchCondition(communityId, search)));
  return getOnlyRow(rows).rowCount;
}

export async function findBalance(
  { orm }: Executor,
  communityId: string,
  membershipId: string,
): Promise<ResidentBalanceRow | undefined> {
  const [row] = await orm
    .select(BALANCE_COLUMNS)
    .from(memberships)
    .innerJoin(units, eq(units.id, memberships.unitId))
    .where(and(eq(memberships.id, membershipId), isCommunityMember(communityId)));
  return row;
}
