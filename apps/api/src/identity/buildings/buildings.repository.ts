import { and, eq, ne, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { units } from '../units/units.tables';

const buildingNamesQuery = prepareQuery('building_names', (orm) => {
  // Deduplicating first applies lower() to each spelling instead of to each unit.
  const spellings = orm
    .selectDistinct({ name: units.building })
    .from(units)
    .where(and(eq(units.communityId, sql.placeholder('communityId')), ne(units.building, '')))
    .as('spellings');
  const lowercaseName = sql`lower(${spellings.name})`;
  return orm
    .selectDistinctOn([lowercaseName], { name: spellings.name })
    .from(spellings)
    .orderBy(lowercaseName, spellings.name);
});

/** Names that differ only in letter case are one building. */
export async function selectBuildingNames(
  executor: Executor,
  communityId: string,
): Promise<string[]> {
  const rows = await buildingNamesQuery(executor).execute({ communityId });
  return rows.map((row) => row.name);
}
