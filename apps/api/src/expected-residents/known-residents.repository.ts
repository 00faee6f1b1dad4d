import { and, eq, inArray, isNotNull, or, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { memberships } from '../memberships/memberships.tables';
import { units } from '../units/units.tables';
import type { DeletedAccount } from '../users/users.service';
import { users } from '../users/users.tables';
import {
  deletedResidentHashes,
  type ExpectedResidentRow,
  expectedResidents,
  hasNotJoined,
} from './expected-residents.tables';
import type { ResidentIdentity } from './resident-matching';

/** One unit, or without `unitId` all units of the community. */
export interface UnitScope {
  communityId: string;
  unitId?: string;
}

type HashRow = typeof deletedResidentHashes.$inferSelect;

function isInScope({ communityId, unitId }: UnitScope): SQL | undefined {
  return and(eq(units.communityId, communityId), unitId ? eq(units.id, unitId) : undefined);
}

/**
 * Only an account's email address and phone number identify a person: a household often gives
 * management one address for all of its members.
 */
export function selectKnownResidents(
  { orm }: Executor,
  scope: UnitScope,
): Promise<(ResidentIdentity & { hasMovedOut: boolean })[]> {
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
    .where(isInScope(scope));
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
    .where(isInScope(scope))
    .unionAll(listedNames);
}

export function selectIdentityHashes({ orm }: Executor, scope: UnitScope): Promise<HashRow[]> {
  return orm
    .select({ unitId: units.id, identityHash: deletedResidentHashes.identityHash })
    .from(deletedResidentHashes)
    .innerJoin(units, eq(units.id, deletedResidentHashes.unitId))
    .where(isInScope(scope));
}

export async function insertIdentityHashes({ orm }: Executor, rows: HashRow[]): Promise<void> {
  await orm.insert(deletedResidentHashes).values(rows).onConflictDoNothing();
}

/** Deletes the rows linked to the account, and unlinked rows with its name in one of its units. */
export function deleteAccountListings(
  { orm }: Executor,
  account: DeletedAccount,
): Promise<ExpectedResidentRow[]> {
  const isNamesake = and(
    hasNotJoined,
    inArray(expectedResidents.unitId, account.unitIds),
    sql`lower(${expectedResidents.displayName}) = lower(${account.displayName})`,
  );
  return orm
    .delete(expectedResidents)
    .where(or(inArray(expectedResidents.membershipId, account.membershipIds), isNamesake))
    .returning();
}

/** A housemate's row may hold the account's email address or phone number. */
export async function clearAccountContacts(
  { orm }: Executor,
  account: DeletedAccount,
): Promise<void> {
  const { communityId, email, phone } = expectedResidents;
  await orm
    .update(expectedResidents)
    .set({
      email: sql`nullif(${email}, ${account.email})`,
      phone: sql`nullif(${phone}, ${account.phone})`,
    })
    .where(
      and(
        inArray(communityId, account.communityIds),
        sql`(${email} = ${account.email} or ${phone} = ${account.phone})`,
      ),
    );
}
