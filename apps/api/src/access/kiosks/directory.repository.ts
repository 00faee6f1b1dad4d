import type { MemberAccess } from '@foyer/contracts/door-access';
import type { DirectoryUnit } from '@foyer/contracts/kiosks';
import { and, eq, ne, sql } from 'drizzle-orm';
import { memberSelection } from '#identity/memberships/member-selection';
import { isActiveResidency, memberships } from '#identity/memberships/memberships.tables';
import { unitSortKey, units } from '#identity/units/units.tables';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';

/** The name that the resident chose, or the name on record for one without an account. */
const directoryName = sql`coalesce(nullif(${users.displayName}, ''), ${memberships.nameOnRecord})`;

export function selectDirectoryUnits(
  { orm }: Executor,
  communityId: string,
  now: Date,
): Promise<DirectoryUnit[]> {
  const listedNames = orm
    .select({
      unitId: memberships.unitId,
      names: sql`json_agg(${directoryName} order by ${directoryName})`.as('names'),
    })
    .from(memberships)
    .innerJoin(users, and(eq(users.id, memberships.userId), ne(directoryName, '')))
    .where(
      and(
        eq(memberships.communityId, communityId),
        isActiveResidency(now),
        eq(memberships.listedInDirectory, true),
      ),
    )
    .groupBy(memberships.unitId)
    .as('listed_names');
  return orm
    .select({
      id: units.id,
      label: units.label,
      building: units.building,
      residentNames: sql<string[]>`coalesce(${listedNames.names}, '[]')`,
    })
    .from(units)
    .leftJoin(listedNames, eq(listedNames.unitId, units.id))
    .where(eq(units.communityId, communityId))
    .orderBy(unitSortKey);
}

export function selectResidentAccess(
  { orm }: Executor,
  communityId: string,
  now: Date,
): Promise<(MemberAccess & { unitId: string | null })[]> {
  return orm
    .select(memberSelection)
    .from(memberships)
    .innerJoin(units, eq(units.id, memberships.unitId))
    .where(and(eq(memberships.communityId, communityId), isActiveResidency(now)));
}
