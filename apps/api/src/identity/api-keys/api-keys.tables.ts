import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INSTANT } from '#platform/database/columns';
import { communities } from '../communities/communities.tables';
import { memberships, roleEnum } from '../memberships/memberships.tables';

export const apiKeys = pgTable(
  'api_keys',
  {
    id: uuid().primaryKey().defaultRandom(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    name: text().notNull(),
    role: roleEnum().notNull(),
    tokenHash: text().notNull().unique('api_keys_token_hash_unique'),
    creatorMembershipId: uuid()
      .notNull()
      .references(() => memberships.id),
    createdAt: timestamp(INSTANT).notNull(),
    lastUsedAt: timestamp(INSTANT),
    revokedAt: timestamp(INSTANT),
  },
  (table) => [index('api_keys_community_index').on(table.communityId, table.createdAt, table.id)],
);

export type ApiKeyRow = typeof apiKeys.$inferSelect;
