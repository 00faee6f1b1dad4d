import type { KioskDirectory } from '@foyer/contracts/kiosks';
import { and, eq, ne, sql } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import { isCommunityMember, memberships } from '#identity/memberships/memberships.tables';
import { unitSortKey, units } from '#identity/units/units.tables';
import { users } from '#identity/users/users.tables';
import { aggregateRows } from '#platform/database/aggregate-rows';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { prepareQuery } from '#platform/database/untyped-prepare-query';

const directoryQuery = prepareQuery('kiosk_directory', (orm) => {
  const communityId = sql.placeholder('communityId');
  const listedNames = orm
    .select({
      unitId: memberships.unitId,
      names: sql`json_agg(${users.displayName} order by ${users.displayName})`.as('names'),
    })
    .from(memberships)
    .innerJoin(users, and(eq(users.id, memberships.userId), ne(users.displayName, '')))
    .where(
      and(
        isCommunityMember(sql.placeholder('communityId')),
        eq(memberships.listedInDirectory, true),
      ),
    )
    .groupBy(memberships.unitId)
    .as('listed_names');
  const directoryUnits = orm
    .select({
      id: units.id,
      label: units.label,
      building: units.building,
      residentNames: sql<string[]>`coalesce(${listedNames.names}, '[]')`.as('residentNames'),
    })
    .from(units)
    .leftJoin(listedNames, eq(listedNames.unitId, units.id))
    .where(eq(units.communityId, communityId))
    .orderBy(unitSortKey);
  return orm
    .select({ communityName: communities.name, units: aggregateRows(directoryUnits) })
    .from(communities)
    .where(eq(communities.id, communityId));
});

export async function selectDirectory(
  executor: Executor,
  communityId: string,
): Promise<Omit<KioskDirectory, 'kioskName'>> {
  return getOnlyRow(await directoryQuery(executor).execute({ communityId }));
}
