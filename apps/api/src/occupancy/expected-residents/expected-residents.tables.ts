import { isNull, type SQL, sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { communities } from '#identity/communities/communities.tables';
import { memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import { INSTANT } from '#platform/database/columns';
import { contactSearchExpression } from '#platform/database/search-text';

/** A person whom management lists for a unit. The row stays after they join and move out. */
export const expectedResidents = pgTable(
  'expected_residents',
  {
    id: uuid().primaryKey().defaultRandom(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    displayName: text().notNull(),
    email: text(),
    phone: text(),
    searchText: text().notNull().generatedAlwaysAs(contactSearchExpression),
    membershipId: uuid()
      .unique('expected_residents_membership_unique')
      .references(() => memberships.id),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index('expected_residents_community_index').on(table.communityId),
    index('expected_residents_unit_index').on(table.unitId),
    // Covers the search and the invite counts.
    index('expected_residents_waiting_index')
      .on(table.communityId, table.unitId, table.id, table.createdAt, table.email, table.searchText)
      .where(isNull(table.membershipId)),
  ],
);

export type ExpectedResidentRow = typeof expectedResidents.$inferSelect;

export const hasNotJoined = isNull(expectedResidents.membershipId);

/** Matches a person who is listed in the community and has not joined it. */
export function isExpectedInCommunity(communityId: string): SQL {
  return sql`${expectedResidents.communityId} = ${communityId} and ${hasNotJoined}`;
}

/** Keyed hashes by which an import still recognises a former resident whose account is deleted. */
export const deletedResidentHashes = pgTable(
  'deleted_resident_hashes',
  {
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    identityHash: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.unitId, table.identityHash] })],
);
