import { isNotNull, isNull, sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { communities } from '#identity/communities/communities.tables';
import { memberships } from '#identity/memberships/memberships.tables';
import { users } from '#identity/users/users.tables';
import { INSTANT } from '#platform/database/columns';

/** A removed reward keeps its row, so that its redemptions can still be handed over. */
export const rewards = pgTable(
  'rewards',
  {
    id: uuid().primaryKey().defaultRandom(),
    requestId: uuid(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    title: text().notNull(),
    pointsCost: integer().notNull(),
    stock: integer().notNull(),
    pictureId: uuid(),
    redemptionCount: integer().notNull().default(0),
    createdAt: timestamp(INSTANT).notNull(),
    removedAt: timestamp(INSTANT),
  },
  (table) => [
    unique('rewards_request_id_unique').on(table.requestId, table.communityId),
    index('rewards_community_index').on(table.communityId, table.createdAt, table.id),
    check('rewards_stock_not_negative', sql`${table.stock} >= 0`),
    check('rewards_points_cost_positive', sql`${table.pointsCost} > 0`),
  ],
);

export type RewardRow = typeof rewards.$inferSelect;

/** rewardTitle and pointsCost are copies, so that editing a reward does not rewrite history. */
export const redemptions = pgTable(
  'redemptions',
  {
    id: uuid().primaryKey().defaultRandom(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    rewardId: uuid()
      .notNull()
      .references(() => rewards.id),
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id),
    requestId: uuid().notNull(),
    rewardTitle: text().notNull(),
    pointsCost: integer().notNull(),
    claimCode: text().notNull(),
    redeemedAt: timestamp(INSTANT).notNull(),
    handedOverAt: timestamp(INSTANT),
    handedOverByUserId: uuid().references(() => users.id),
    voidedAt: timestamp(INSTANT),
  },
  (table) => [
    uniqueIndex('redemptions_request_unique').on(table.membershipId, table.requestId),
    index('redemptions_membership_index').on(table.membershipId, table.redeemedAt, table.id),
    index('redemptions_claim_code_index').on(
      table.communityId,
      table.claimCode.op('text_pattern_ops'),
    ),
    index('redemptions_pending_index')
      .on(table.communityId, table.redeemedAt, table.id)
      .where(isNull(table.handedOverAt)),
    index('redemptions_handed_over_index')
      .on(table.communityId, table.redeemedAt, table.id)
      .where(isNotNull(table.handedOverAt)),
    check(
      'redemptions_one_outcome',
      sql`num_nonnulls(${table.handedOverAt}, ${table.voidedAt}) <= 1`,
    ),
  ],
);

export type RedemptionRow = typeof redemptions.$inferSelect;
