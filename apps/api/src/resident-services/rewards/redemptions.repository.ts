import type { PageQuery } from '@foyer/contracts/common';
import { normalizeOneTimeCode } from '@foyer/contracts/one-time-codes';
import type { CommunityRedemption, RedemptionQuery } from '@foyer/contracts/rewards';
import { type RedemptionSort } from '@foyer/contracts/rewards';
import { and, count, desc, eq, isNotNull, isNull, or, type SQL, sql } from 'drizzle-orm';
import { matchesAllPatterns, parseSearch } from '#identity/memberships/household-search';
import { isMemberUnit, memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { createListOrder, type ListOrder } from '#platform/database/list-order';
import { buildCursorCondition } from '#platform/database/pagination';
import { type RedemptionRow, redemptions } from './rewards.tables';

const SUMMARY_COLUMNS = {
  id: redemptions.id,
  requestId: redemptions.requestId,
  rewardId: redemptions.rewardId,
  rewardTitle: redemptions.rewardTitle,
  pointsCost: redemptions.pointsCost,
  claimCode: redemptions.claimCode,
  redeemedAt: redemptions.redeemedAt,
  handedOverAt: redemptions.handedOverAt,
  voidedAt: redemptions.voidedAt,
};

export type RedemptionSummaryRow = Pick<RedemptionRow, keyof typeof SUMMARY_COLUMNS>;

type CommunityRedemptionRow = RedemptionSummaryRow &
  Pick<CommunityRedemption, 'membershipId' | 'displayName' | 'unitId' | 'building' | 'unitLabel'>;

export type RedemptionKey = { communityId: string; redemptionId: string };

const isRedeemer = and(
  eq(memberships.id, redemptions.membershipId),
  eq(memberships.communityId, redemptions.communityId),
);

function matchesRedemptionKey({ communityId, redemptionId }: RedemptionKey): SQL | undefined {
  return and(eq(redemptions.id, redemptionId), eq(redemptions.communityId, communityId));
}

const CONDITION_BY_STATE = {
  pending: and(isNull(redemptions.handedOverAt), isNull(redemptions.voidedAt)),
  handed_over: isNotNull(redemptions.handedOverAt),
  voided: isNotNull(redemptions.voidedAt),
};

function hasClaimCodePrefix(prefix: string): SQL {
  return sql`starts_with(${redemptions.claimCode}, ${prefix})`;
}

/** For a query that joins `memberships` and `units`. A search covers every state. */
function matchesRedemptionQuery({ claimCode, search, state }: RedemptionQuery): SQL | undefined {
  if (claimCode) return hasClaimCodePrefix(claimCode);
  const patterns = parseSearch(search);
  if (!patterns) return CONDITION_BY_STATE[state];
  const residentText = sql`concat_ws(' ', ${memberships.searchText}, ${units.searchText})`;
  return or(
    hasClaimCodePrefix(normalizeOneTimeCode(search)),
    matchesAllPatterns(residentText, patterns.wordPatterns),
  );
}

export async function insertRedemption({ orm }: Transaction, row: RedemptionRow): Promise<void> {
  await orm.insert(redemptions).values(row);
}

export async function findRedemptionByRequest(
  { orm }: Executor,
  membershipId: string,
  requestId: string,
): Promise<RedemptionSummaryRow | undefined> {
  const [row] = await orm
    .select(SUMMARY_COLUMNS)
    .from(redemptions)
    .where(and(eq(redemptions.membershipId, membershipId), eq(redemptions.requestId, requestId)));
  return row;
}

export async function findRedemption(
  { orm }: Executor,
  key: RedemptionKey,
): Promise<RedemptionRow | undefined> {
  const [row] = await orm.select().from(redemptions).where(matchesRedemptionKey(key));
  return row;
}

export function selectOwnPage(
  { orm }: Executor,
  membershipId: string,
  { cursor, limit }: PageQuery,
): Promise<RedemptionSummaryRow[]> {
  return orm
    .select(SUMMARY_COLUMNS)
    .from(redemptions)
    .where(
      and(
        eq(redemptions.membershipId, membershipId),
        buildCursorCondition(cursor, redemptions.redeemedAt, redemptions.id),
      ),
    )
    .orderBy(desc(redemptions.redeemedAt), desc(redemptions.id))
    .limit(limit + 1);
}

export const REDEMPTION_ORDERS: Record<RedemptionSort, ListOrder<CommunityRedemptionRow>> = {
  newest: createListOrder(redemptions, 'redeemedAt', 'desc'),
  oldest: createListOrder(redemptions, 'redeemedAt', 'asc'),
};

export function selectCommunityPage(
  { orm }: Executor,
  communityId: string,
  query: RedemptionQuery,
): Promise<CommunityRedemptionRow[]> {
  const order = REDEMPTION_ORDERS[query.sort];
  return orm
    .select({
      ...SUMMARY_COLUMNS,
      membershipId: memberships.id,
      displayName: memberships.nameOnRecord,
      unitId: units.id,
      building: units.building,
      unitLabel: units.label,
    })
    .from(redemptions)
    .innerJoin(memberships, isRedeemer)
    .leftJoin(units, isMemberUnit)
    .where(
      and(
        eq(redemptions.communityId, communityId),
        matchesRedemptionQuery(query),
        order.buildCursorCondition(query.cursor),
      ),
    )
    .orderBy(...order.orderBy)
    .limit(query.limit + 1);
}

export async function countCommunityRedemptions(
  { orm }: Executor,
  communityId: string,
  query: RedemptionQuery,
): Promise<number> {
  const rows = await orm
    .select({ rowCount: count() })
    .from(redemptions)
    .leftJoin(memberships, isRedeemer)
    .leftJoin(units, isMemberUnit)
    .where(and(eq(redemptions.communityId, communityId), matchesRedemptionQuery(query)));
  return getOnlyRow(rows).rowCount;
}

/** Returns undefined unless the redemption was pending. */
export async function markVoided(
  { orm }: Transaction,
  key: RedemptionKey,
  now: Date,
): Promise<RedemptionRow | undefined> {
  const [row] = await orm
    .update(redemptions)
    .set({ voidedAt: now })
    .where(and(matchesRedemptionKey(key), CONDITION_BY_STATE.pending))
    .returning();
  return row;
}

/** Returns undefined unless the redemption was pending. `userId` is the member who redeemed. */
export async function markHandedOver(
  { orm }: Executor,
  key: RedemptionKey,
  { managerUserId, now }: { managerUserId: string; now: Date },
): Promise<(RedemptionSummaryRow & { userId: string; membershipId: string }) | undefined> {
  const [row] = await orm
    .update(redemptions)
    .set({ handedOverAt: now, handedOverByUserId: managerUserId })
    .from(memberships)
    .where(
      and(
        matchesRedemptionKey(key),
        CONDITION_BY_STATE.pending,
        eq(memberships.id, redemptions.membershipId),
      ),
    )
    .returning({ ...SUMMARY_COLUMNS, userId: memberships.userId, membershipId: memberships.id });
  return row;
}
