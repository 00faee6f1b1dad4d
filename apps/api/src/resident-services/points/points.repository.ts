import { createTextSchema, idSchema, type PageQuery } from '@foyer/contracts/common';
import type { BalanceQuery, ResidentBalance } from '@foyer/contracts/points';
import { and, desc, eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import { buildSearchCondition, parseSearch } from '#identity/memberships/household-search';
import {
  isCommunityMember,
  isCurrentMembership,
  memberships,
} from '#identity/memberships/memberships.tables';
import { unitSortKey, units } from '#identity/units/units.tables';
import { users } from '#identity/users/users.tables';
import type { Executor, Transaction } from '#platform/database/database';
import { decodeCursor, getCursorParameters, isBeforeCursor } from '#platform/database/pagination';
import { createRowPlaceholders } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { prepareQueryVariants } from '#platform/database/untyped-prepare-query-variants';
import { type PointsEntryRow, pointsEntries } from './points.tables';

export type ResidentBalanceRow = ResidentBalance & { userId: string };

const balanceSortKeySchema = z.tuple([createTextSchema(200), createTextSchema(200), idSchema]);
const FIRST_BALANCE_SORT_KEY = ['', '', '00000000-0000-0000-0000-000000000000'] as const;

const BALANCE_COLUMNS = {
  id: memberships.id,
  userId: memberships.userId,
  displayName: users.displayName,
  building: units.building,
  unitLabel: units.label,
  pointsBalance: memberships.pointsBalance,
};

const isOfMembership = eq(pointsEntries.membershipId, sql.placeholder('membershipId'));

const insertEntryQuery = prepareQuery('insert_points_entry', (orm) =>
  orm.insert(pointsEntries).values(createRowPlaceholders(pointsEntries)),
);

export async function insertEntry(transaction: Transaction, row: PointsEntryRow): Promise<void> {
  await insertEntryQuery(transaction).execute(row);
}

const entryPageQuery = prepareQuery('points_entry_page', (orm) =>
  orm
    .select()
    .from(pointsEntries)
    .where(and(isOfMembership, isBeforeCursor(pointsEntries.at, pointsEntries.id)))
    .orderBy(desc(pointsEntries.at), desc(pointsEntries.id))
    .limit(sql.placeholder('rowLimit')),
);

export function selectEntryPage(
  executor: Executor,
  membershipId: string,
  query: PageQuery,
): Promise<PointsEntryRow[]> {
  return entryPageQuery(executor).execute({ membershipId, ...getCursorParameters(query) });
}

const adjustmentQuery = prepareQuery('points_adjustment', (orm) =>
  orm
    .select()
    .from(pointsEntries)
    .where(
      and(
        isOfMembership,
        eq(pointsEntries.reason, 'adjust'),
        eq(pointsEntries.refId, sql.placeholder('requestId')),
      ),
    ),
);

export async function findAdjustment(
  executor: Executor,
  request: { membershipId: string; requestId: string },
): Promise<PointsEntryRow | undefined> {
  const [row] = await adjustmentQuery(executor).execute(request);
  return row;
}

const balancePageQuery = prepareQueryVariants(
  'points_balance_page',
  { search: buildSearchCondition(sql`${users.searchText}`) },
  (orm, condition) => {
    const building = sql.placeholder('cursorBuilding');
    const label = sql.placeholder('cursorLabel');
    const cursor = sql`lower(${building}), length(${label}), lower(${label}), ${sql.placeholder('cursorId')}`;
    return orm
      .select(BALANCE_COLUMNS)
      .from(units)
      .innerJoin(memberships, and(eq(memberships.unitId, units.id), isCurrentMembership))
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(
        and(
          eq(units.communityId, sql.placeholder('communityId')),
          sql`(${unitSortKey}, ${memberships.id}) > (${cursor})`,
          condition,
        ),
      )
      .orderBy(unitSortKey, memberships.id)
      .limit(sql.placeholder('rowLimit'));
  },
);

/** Current residents in unit order. The cursor holds [building, unitLabel, id]. */
export function selectBalancePage(
  executor: Executor,
  communityId: string,
  { cursor, limit, search }: BalanceQuery,
): Promise<ResidentBalanceRow[]> {
  const [cursorBuilding, cursorLabel, cursorId] = cursor
    ? decodeCursor(cursor, balanceSortKeySchema)
    : FIRST_BALANCE_SORT_KEY;
  const searchParameters = parseSearch(search);
  const pageQuery = searchParameters
    ? balancePageQuery(executor, 'search')
    : balancePageQuery(executor);
  return pageQuery.execute({
    communityId,
    cursorBuilding,
    cursorLabel,
    cursorId,
    rowLimit: limit + 1,
    ...searchParameters,
  });
}

const balanceQuery = prepareQuery('points_balance', (orm) =>
  orm
    .select(BALANCE_COLUMNS)
    .from(memberships)
    .innerJoin(units, eq(units.id, memberships.unitId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.id, sql.placeholder('membershipId')),
        isCommunityMember(sql.placeholder('communityId')),
      ),
    ),
);

export async function findBalance(
  executor: Executor,
  communityId: string,
  membershipId: string,
): Promise<ResidentBalanceRow | undefined> {
  const [row] = await balanceQuery(executor).execute({ communityId, membershipId });
  return row;
}
