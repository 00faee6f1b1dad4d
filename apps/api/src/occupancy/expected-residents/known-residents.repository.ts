import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import { memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import type { DeletedAccount } from '#identity/users/users.service';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';
import { selectJsonRows } from '#platform/database/untyped-json-rows';
import { isAnyOf } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { prepareQueryVariants } from '#platform/database/untyped-prepare-query-variants';
import {
  deletedResidentHashes,
  type ExpectedResidentRow,
  expectedResidents,
  hasNotJoined,
} from './expected-residents.tables';
import type { ResidentIdentity } from './resident-matching';

type HashRow = typeof deletedResidentHashes.$inferSelect;

const isInCommunity = eq(units.communityId, sql.placeholder('communityId'));

const knownResidentsQuery = prepareQueryVariants(
  'known_residents',
  { community: isInCommunity, unit: eq(units.id, sql.placeholder('unitId')) },
  (orm, isInScope) => {
    const hasMovedOut = isNotNull(memberships.endedAt).mapWith(Boolean);
    const listedNames = orm
      .select({
        unitId: units.id,
        displayName: expectedResidents.displayName,
        email: sql<string | null>`null`,
        phone: sql<string | null>`null`,
        hasMovedOut,
      })
      .from(expectedResidents)
      .innerJoin(units, eq(units.id, expectedResidents.unitId))
      .leftJoin(memberships, eq(memberships.id, expectedResidents.membershipId))
      .where(isInScope);
    return orm
      .select({
        unitId: units.id,
        displayName: users.displayName,
        email: users.email,
        phone: users.phone,
        hasMovedOut,
      })
      .from(memberships)
      .innerJoin(units, eq(units.id, memberships.unitId))
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(isInScope)
      .unionAll(listedNames);
  },
);

/**
 * Only an account's email address and phone number identify a person: a household often gives
 * management one address for all of its members.
 */
export function selectKnownResidents(
  executor: Executor,
  scope: { communityId: string } | { unitId: string },
): Promise<(ResidentIdentity & { hasMovedOut: boolean })[]> {
  return knownResidentsQuery(executor, 'unitId' in scope ? 'unit' : 'community').execute(scope);
}

const identityHashesQuery = prepareQuery('deleted_resident_hashes', (orm) =>
  orm
    .select({ unitId: units.id, identityHash: deletedResidentHashes.identityHash })
    .from(deletedResidentHashes)
    .innerJoin(units, eq(units.id, deletedResidentHashes.unitId))
    .where(isInCommunity),
);

export function selectIdentityHashes(executor: Executor, communityId: string): Promise<HashRow[]> {
  return identityHashesQuery(executor).execute({ communityId });
}

const insertHashesQuery = prepareQuery('insert_deleted_resident_hashes', (orm) =>
  orm
    .insert(deletedResidentHashes)
    .select(selectJsonRows(deletedResidentHashes))
    .onConflictDoNothing(),
);

export async function insertIdentityHashes(executor: Executor, rows: HashRow[]): Promise<void> {
  await insertHashesQuery(executor).execute({ rows: JSON.stringify(rows) });
}

const deleteListingsQuery = prepareQuery('delete_account_listings', (orm) => {
  const hasAccountName = and(
    hasNotJoined,
    isAnyOf(expectedResidents.unitId, 'unitIds'),
    sql`lower(${expectedResidents.displayName}) = lower(${sql.placeholder('displayName')})`,
  );
  return orm
    .delete(expectedResidents)
    .where(or(isAnyOf(expectedResidents.membershipId, 'membershipIds'), hasAccountName))
    .returning();
});

/** Deletes the rows linked to the account, and unlinked rows with its name in one of its units. */
export function deleteAccountListings(
  executor: Executor,
  account: DeletedAccount,
): Promise<ExpectedResidentRow[]> {
  return deleteListingsQuery(executor).execute(account);
}

const clearContactsQuery = prepareQuery('clear_account_contacts', (orm) => {
  const { communityId, email, phone } = expectedResidents;
  const accountEmail = sql.placeholder('email');
  const accountPhone = sql.placeholder('phone');
  return orm
    .update(expectedResidents)
    .set({
      email: sql`nullif(${email}, ${accountEmail})`,
      phone: sql`nullif(${phone}, ${accountPhone})`,
    })
    .where(
      and(
        isAnyOf(communityId, 'communityIds'),
        or(eq(email, accountEmail), eq(phone, accountPhone)),
      ),
    );
});

/** A housemate's row may hold the account's email address or phone number. */
export async function clearAccountContacts(
  executor: Executor,
  account: DeletedAccount,
): Promise<void> {
  await clearContactsQuery(executor).execute(account);
}
