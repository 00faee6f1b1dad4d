import type { PageQuery } from '@foyer/contracts/common';
import type { CommunityRedemption, RedemptionQuery } from '@foyer/contracts/rewards';
import { and, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import { users } from '#identity/users/users.tables';
import type { Executor, Transaction } from '#platform/database/database';
import { getCursorParameters, isBeforeCursor } from '#platform/database/pagination';
import {
  createRowPlaceholders,
  createValuePlaceholder,
} from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { prepareQueryVariants } from '#platform/database/untyped-prepare-query-variants';
import { type RedemptionRow, redemptions } from './rewards.tables';

const SUMMARY_COLUMNS = {
  id: redemptions.id,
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

const isOfMembership = eq(redemptions.membershipId, sql.placeholder('membershipId'));
const matchesRedemptionKey = and(
  eq(redemptions.id, sql.placeholder('redemptionId')),
  eq(redemptions.communityId, sql.placeholder('communityId')),
);

const insertRedemptionQuery = prepareQuery('insert_redemption', (orm) =>
  orm.insert(redemptions).values(createRowPlaceholders(redemptions)),
);

export async function insertRedemption(
  transaction: Transaction,
  row: RedemptionRow,
): Promise<void> {
  await insertRedemptionQuery(transaction).execute(row);
}

const requestRedemptionQuery = prepareQuery('redemption_by_request', (orm) =>
  orm
    .select(SUMMARY_COLUMNS)
    .from(redemptions)
    .where(and(isOfMembership, eq(redemptions.requestId, sql.placeholder('requestId')))),
);

export async function findRedemptionByRequest(
  executor: Executor,
  membershipId: string,
  requestId: string,
): Promise<RedemptionSummaryRow | undefined> {
  const [row] = await requestRedemptionQuery(executor).execute({ membershipId, requestId });
  return row;
}

const redemptionIdQuery = prepareQuery('redemption_id', (orm) =>
  orm.select({ id: redemptions.id }).from(redemptions).where(matchesRedemptionKey),
);

export async function hasRedemption(executor: Executor, key: RedemptionKey): Promise<boolean> {
  const rows = await redemptionIdQuery(executor).execute(key);
  return rows.length > 0;
}

const ownPageQuery = prepareQuery('own_redemption_page', (orm) =>
  orm
    .select(SUMMARY_COLUMNS)
    .from(redemptions)
    .where(and(isOfMembership, isBeforeCursor(redemptions.redeemedAt, redemptions.id)))
    .orderBy(desc(redemptions.redeemedAt), desc(redemptions.id))
    .limit(sql.placeholder('rowLimit')),
);

export function selectOwnPage(
  executor: Executor,
  membershipId: string,
  query: PageQuery,
): Promise<RedemptionSummaryRow[]> {
  return ownPageQuery(executor).execute({ membershipId, ...getCursorParameters(query) });
}

const communityPageQuery = prepareQueryVariants(
  'community_redemption_page',
  {
    claim_code: sql`starts_with(${redemptions.claimCode}, ${sql.placeholder('claimCode')})`,
    pending: isNull(redemptions.handedOverAt),
    handed_over: isNotNull(redemptions.handedOverAt),
  },
  (orm, condition) =>
    orm
      .select({
        ...SUMMARY_COLUMNS,
        displayName: users.displayName,
        building: units.building,
        unitLabel: units.label,
      })
      .from(redemptions)
      .innerJoin(memberships, eq(memberships.id, redemptions.membershipId))
      .innerJoin(users, eq(users.id, memberships.userId))
      .leftJoin(units, eq(units.id, memberships.unitId))
      .where(
        and(
          eq(redemptions.communityId, sql.placeholder('communityId')),
          condition,
          isBeforeCursor(redemptions.redeemedAt, redemptions.id),
        ),
      )
      .orderBy(desc(redemptions.redeemedAt), desc(redemptions.id))
      .limit(sql.placeholder('rowLimit')),
);

export function selectCommunityPage(
  executor: Executor,
  communityId: string,
  query: RedemptionQuery,
): Promise<CommunityRedemptionRow[]> {
  const { claimCode, state } = query;
  const pageQuery = communityPageQuery(executor, claimCode ? 'claim_code' : state);
  return pageQuery.execute({ communityId, claimCode, ...getCursorParameters(query) });
}

const markHandedOverQuery = prepareQuery('mark_redemption_handed_over', (orm) =>
  orm
    .update(redemptions)
    .set({
      handedOverAt: createValuePlaceholder('now'),
      handedOverByUserId: createValuePlaceholder('managerUserId'),
    })
    .from(memberships)
    .where(
      and(
        matchesRedemptionKey,
        isNull(redemptions.handedOverAt),
        eq(memberships.id, redemptions.membershipId),
      ),
    )
    .returning({ ...SUMMARY_COLUMNS, userId: memberships.userId }),
);

/** Returns undefined unless the redemption was pending. `userId` is the member who redeemed. */
export async function markHandedOver(
  executor: Executor,
  key: RedemptionKey,
  handOver: { managerUserId: string; now: Date },
): Promise<(RedemptionSummaryRow & { userId: string }) | undefined> {
  const [row] = await markHandedOverQuery(executor).execute({ ...key, ...handOver });
  return row;
}
