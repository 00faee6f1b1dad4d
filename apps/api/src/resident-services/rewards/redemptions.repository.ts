import type { PageQuery } from '@foyer/contracts/common';
import type { CommunityRedemption, RedemptionQuery } from '@foyer/contracts/rewards';
import { and, desc, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import { memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import type { Executor, Transaction } from '#platform/database/database';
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
};

export type RedemptionSummaryRow = Pick<RedemptionRow, keyof typeof SUMMARY_COLUMNS>;

type CommunityRedemptionRow = RedemptionSummaryRow &
  Pick<CommunityRedemption, 'displayName' | 'building' | 'unitLabel'>;

type RedemptionKey = { communityId: string; redemptionId: string };

function matchesRedemptionKey({ communityId, redemptionId }: RedemptionKey): SQL | undefined {
  return and(eq(redemptions.id, redemptionId), eq(redemptions.communityId, communityId));
}

/** A search by `claimCode` covers both states. */
function matchesRedemptionQuery({ claimCode, state }: RedemptionQuery): SQL {
  if (claimCode) return sql`starts_with(${redemptions.claimCode}, ${claimCode})`;
  return state === 'pending'
    ? isNull(redemptions.handedOverAt)
    : isNotNull(redemptions.handedOverAt);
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

export async function hasRedemption({ orm }: Executor, key: RedemptionKey): Promise<boolean> {
  return (await orm.$count(redemptions, matchesRedemptionKey(key))) > 0;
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

export function selectCommunityPage(
  { orm }: Executor,
  communityId: string,
  query: RedemptionQuery,
): Promise<CommunityRedemptionRow[]> {
  return orm
    .select({
      ...SUMMARY_COLUMNS,
      displayName: memberships.nameOnRecord,
      building: units.building,
      unitLabel: units.label,
    })
    .from(redemptions)
    .innerJoin(memberships, eq(memberships.id, redemptions.membershipId))
    .leftJoin(units, eq(units.id, memberships.unitId))
    .where(
      and(
        eq(redemptions.communityId, communityId),
        matchesRedemptionQuery(query),
        buildCursorCondition(query.cursor, redemptions.redeemedAt, redemptions.id),
      ),
    )
    .orderBy(desc(redemptions.redeemedAt), desc(redemptions.id))
    .limit(query.limit + 1);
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
        isNull(redemptions.handedOverAt),
        eq(memberships.id, redemptions.membershipId),
      ),
    )
    .returning({ ...SUMMARY_COLUMNS, userId: memberships.userId, membershipId: memberships.id });
  return row;
}
