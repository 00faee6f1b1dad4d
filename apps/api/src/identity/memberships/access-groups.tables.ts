// These tables are here because memberSelection reads them. access/access-groups writes them.
import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { communities } from '../communities/communities.tables';
import { memberships } from './memberships.tables';

export const ACCESS_GROUP_NAME_CONSTRAINT = 'access_groups_name_unique';

export const accessGroups = pgTable(
  'access_groups',
  {
    id: uuid().primaryKey().defaultRandom(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    name: text().notNull(),
    doorIds: uuid().array().notNull(),
  },
  (table) => [
    uniqueIndex(ACCESS_GROUP_NAME_CONSTRAINT).on(table.communityId, sql`lower(${table.name})`),
  ],
);

export type AccessGroupRow = typeof accessGroups.$inferSelect;

export const accessGroupMembers = pgTable(
  'access_group_members',
  {
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    groupId: uuid()
      .notNull()
      .references(() => accessGroups.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.membershipId, table.groupId] }),
    index('access_group_members_group_index').on(table.groupId),
  ],
);
