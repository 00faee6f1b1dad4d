import { POINTS_REASONS } from '@foyer/contracts/points';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { memberships } from '#identity/memberships/memberships.tables';
import { users } from '#identity/users/users.tables';
import { INSTANT } from '#platform/database/columns';

export const pointsReasonEnum = pgEnum('points_reason', POINTS_REASONS);

/** Append-only. A membership's deltas sum to its pointsBalance. */
export const pointsEntries = pgTable(
  'points_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id),
    delta: integer().notNull(),
    reason: pointsReasonEnum().notNull(),
    refId: uuid().notNull(),
    description: text().notNull(),
    adjustedByUserId: uuid().references(() => users.id),
    at: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index('points_entries_membership_index').on(table.membershipId, table.at, table.id),
    uniqueIndex('points_entries_ref_unique').on(table.membershipId, table.reason, table.refId),
    check('points_entries_delta_not_zero', sql`${table.delta} <> 0`),
  ],
);

export type PointsEntryRow = typeof pointsEntries.$inferSelect;
