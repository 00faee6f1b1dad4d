import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { communities } from '../communities/communities.tables';
import { INSTANT } from '../database/columns';
import { roleEnum } from '../memberships/memberships.tables';
import { units } from '../units/units.tables';
import { users } from '../users/users.tables';

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    unitId: uuid().references(() => units.id),
    role: roleEnum().notNull(),
    codeHash: text().notNull().unique('invites_code_hash_unique'),
    maxUses: integer().notNull(),
    useCount: integer().notNull().default(0),
    createdByUserId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: timestamp(INSTANT).notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
    revokedAt: timestamp(INSTANT),
  },
  (table) => [
    index('invites_community_index').on(table.communityId, table.createdAt, table.id),
    index('invites_unit_index').on(table.unitId),
    check('invites_use_count_within_limit', sql`${table.useCount} <= ${table.maxUses}`),
  ],
);

export type InviteRow = typeof invites.$inferSelect;
