import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { communities } from '#identity/communities/communities.tables';
import { users } from '#identity/users/users.tables';
import { INSTANT } from '#platform/database/columns';

/** A removed coupon keeps its row, so that its uses and points entries keep their subject. */
export const coupons = pgTable(
  'coupons',
  {
    id: uuid().primaryKey().defaultRandom(),
    requestId: uuid(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    businessName: text().notNull(),
    title: text().notNull(),
    details: text().notNull().default(''),
    code: text().notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
    pointsOnUse: integer().notNull().default(0),
    pictureId: uuid(),
    useCount: integer().notNull().default(0),
    createdAt: timestamp(INSTANT).notNull(),
    removedAt: timestamp(INSTANT),
  },
  (table) => [
    unique('coupons_request_id_unique').on(table.requestId, table.communityId),
    index('coupons_community_index').on(table.communityId, table.createdAt, table.id),
    check('coupons_points_on_use_not_negative', sql`${table.pointsOnUse} >= 0`),
  ],
);

export type CouponRow = typeof coupons.$inferSelect;

/** Keyed by user, so that moving out and joining again does not allow a second use. */
export const couponUses = pgTable(
  'coupon_uses',
  {
    couponId: uuid()
      .notNull()
      .references(() => coupons.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    usedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [primaryKey({ name: 'coupon_uses_pkey', columns: [table.userId, table.couponId] })],
);

export type CouponUseRow = typeof couponUses.$inferSelect;
