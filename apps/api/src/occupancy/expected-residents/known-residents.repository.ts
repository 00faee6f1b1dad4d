import { and, eq, inArray, isNotNull, or, sql } from 'drizzle-orm';
import { memberships } from '#identity/memberships/memberships.tables';
import type { ErasedPerson } from '#identity/personal-data/personal-data.service';
import { units } from '#identity/units/units.tables';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';
import {
  deletedResidentHashes,
  type ExpectedResidentRow,
  expectedResidents,
  hasNotJoined,
} from './expected-residents.tables';
import type { ResidentIdentity } from './resident-matching';

type HashRow = typeof deletedResidentHashes.$inferSelect;

/**
 * Only an account's email address and phone number identify a person: a household often gives
 * management one address for all of its members.
 */
export function selectKnownResidents(
  { orm }: Executor,
  scope: { communityId: string } | { unitId: string },
): Promise<(ResidentIdentity & { hasMovedOut: boolean })[]> {
  const isInScope =
    'unitId' in scope ? eq(units.id, scope.unitId) : eq(units.communityId, scope.communityId);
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
      displayName: memberships.nameOnRecord,
      email: users.email,
      phone: users.phone,
      hasMovedOut,
    })
    .from(memberships)
    .innerJoin(units, eq(units.id, memberships.unitId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(isInScope)
    .unionAll(listedNames);
}

export function selectIdentityHashes({ orm }: Executor, communityId: string): Promise<HashRow[]> {
  return orm
    .select({ unitId: units.id, identityHash: deletedResidentHashes.identityHash })
    .from(deletedResidentHashes)
    .innerJoin(units, eq(units.id, deletedResidentHashes.unitId))
    .where(eq(units.communityId, communityId));
}

export async function insertIdentityHashes({ orm }: Executor, rows: HashRow[]): Promise<void> {
  await orm.insert(deletedResidentHashes).values(rows).onConflictDoNothing();
}

/** Deletes the rows linked to the account, and unlinked rows with its name on record in its units. */
export function deletePersonListings(
  { orm }: Executor,
  { membershipIds, residences }: ErasedPerson,
): Promise<ExpectedResidentRow[]> {
  const duplicateConditions = residences.map(({ unitId, nameOnRecord }) =>
    and(
      hasNotJoined,
      eq(expectedResidents.unitId, unitId),
      sql`lower(${expectedResidents.displayName}) = lower(${nameOnRecord})`,
    ),
  );
  return orm
    .delete(expectedResidents)
    .where(or(inArray(expectedResidents.membershipId, membershipIds), ...duplicateConditions))
    .returning();
}

/** A housemate's row may hold the account's email address or phone number. */
export async function clearPersonContacts(
  { orm }: Executor,
  { communityIds, email, phone }: ErasedPerson,
): Promise<void> {
  const isInCommunities = inArray(expectedResidents.communityId, communityIds);
  if (email) {
    await orm
      .update(expectedResidents)
      .set({ email: null })
      .where(and(isInCommunities, eq(expectedResidents.email, email)));
  }
  if (phone) {
    await orm
      .update(expectedResidents)
      .set({ phone: null })
      .where(and(isInCommunities, eq(expectedResidents.phone, phone)));
  }
}
