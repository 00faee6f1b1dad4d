import type { Building } from '@foyer/contracts/buildings';
import { count, eq, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { runInBatches } from '#platform/database/run-in-batches';
import { units } from '../units/units.tables';
import { buildings } from './buildings.tables';

export function selectBuildings({ orm }: Executor, communityId: string): Promise<Building[]> {
  const unitCounts = orm
    .select({ building: units.building, unitCount: count().as('unit_count') })
    .from(units)
    .where(eq(units.communityId, communityId))
    .groupBy(units.building)
    .as('unit_counts');
  return orm
    .select({
      id: buildings.id,
      name: buildings.name,
      unitCount: sql`coalesce(${unitCounts.unitCount}, 0)`.mapWith(Number),
    })
    .from(buildings)
    .leftJoin(unitCounts, eq(unitCounts.building, buildings.name))
    .where(eq(buildings.communityId, communityId))
    .orderBy(sql`lower(${buildings.name})`);
}

export async function insertBuildings(
  { orm }: Executor,
  rows: (typeof buildings.$inferInsert)[],
): Promise<void> {
  await runInBatches(rows, (batch) => orm.insert(buildings).values(batch));
}

export async function updateBuildingName(
  { orm }: Executor,
  buildingId: string,
  name: string,
): Promise<void> {
  await orm.update(buildings).set({ name }).where(eq(buildings.id, buildingId));
}

export function selectAliases(
  { orm }: Executor,
  communityId: string,
): Promise<{ name: string; aliasKeys: string[] }[]> {
  return orm
    .select({ name: buildings.name, aliasKeys: buildings.aliasKeys })
    .from(buildings)
    .where(eq(buildings.communityId, communityId));
}

/** Takes `aliasKey` from any other building of the community. */
export async function saveAlias(
  { orm }: Executor,
  { communityId, buildingId }: { communityId: string; buildingId: string },
  aliasKey: string,
): Promise<void> {
  await orm
    .update(buildings)
    .set({ aliasKeys: sql`array_remove(${buildings.aliasKeys}, ${aliasKey})` })
    .where(eq(buildings.communityId, communityId));
  await orm
    .update(buildings)
    .set({ aliasKeys: sql`array_append(${buildings.aliasKeys}, ${aliasKey})` })
    .where(eq(buildings.id, buildingId));
}

export async function deleteBuilding({ orm }: Executor, buildingId: string): Promise<void> {
  await orm.delete(buildings).where(eq(buildings.id, buildingId));
}
