import { LOCALES } from '@foyer/contracts/locales';
import { isNull, type SQL, sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { communities } from '#identity/communities/communities.tables';
import { isCurrentMembership, memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import { isActiveAccount, users } from '#identity/users/users.tables';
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
      .references(() => units.id, { onDelete: 'cascade' }),
    displayName: text().notNull(),
    email: text(),
    phone: text(),
    /** null for the community's language. */
    locale: text({ enum: LOCALES }),
    searchText: text().notNull().generatedAlwaysAs(contactSearchExpression),
    membershipId: uuid()
      .unique('expected_residents_membership_unique')
      .references(() => memberships.id),
    /** The membership takes over both dates. If endsAt comes first, a job removes the person. */
    startsAt: timestamp(INSTANT),
    endsAt: timestamp(INSTANT),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index('expected_residents_community_index').on(table.communityId),
    index('expected_residents_unit_index').on(table.unitId),
    // Covers the search and the invite counts.
    index('expected_residents_waiting_index')
      .on(
        table.communityId,
        table.unitId,
        table.id,
        table.createdAt,
        table.startsAt,
        table.email,
        table.searchText,
      )
      .where(isNull(table.membershipId)),
    index('expected_residents_ending_index')
      .on(table.endsAt)
      .where(sql`${table.endsAt} is not null and ${table.membershipId} is null`),
  ],
);

export type ExpectedResidentRow = typeof expectedResidents.$inferSelect;

export const hasNotJoined = isNull(expectedResidents.membershipId);

/** Matches a person who can still accept an invite: not joined, or a resident without an account. */
export const hasNoAccount = sql`(${hasNotJoined} or exists (
  select from ${memberships} join ${users} on ${users.id} = ${memberships.userId}
  where ${memberships.id} = ${expectedResidents.membershipId}
    and ${isCurrentMembership} and not ${isActiveAccount}))`;

/** Matches a person who is listed in the community and has not joined it. */
export function isExpectedInCommunity(communityId: string): SQL {
  return sql`${expectedResidents.communityId} = ${communityId} and ${hasNotJoined}`;
}

/** Keyed hashes by which an import still recognises a former resident who has no row in the unit. */
export const deletedResidentHashes = pgTable(
  'deleted_resident_hashes',
  {
    unitId: uuid()
      .notNull()
      .references(() => units.id, { onDelete: 'cascade' }),
    identityHash: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.unitId, table.identityHash] })],
);
