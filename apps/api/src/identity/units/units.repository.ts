import { createTextSchema, MAX_NAME_LENGTH, type PageQuery } from '@foyer/contracts/common';
import type { CreateUnitInput, Unit } from '@foyer/contracts/units';
import { and, type Column, eq, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { selectFromJson } from '#platform/database/insert-rows';
import { decodeCursor } from '#platform/database/pagination';
import { runInBatches } from '#platform/database/run-in-batches';
import { unitSortKey, units } from './units.tables';

export type UnitName = Pick<Unit, 'building' | 'label'>;

/** A subquery for the name of the unit that `unitId` refers to. RETURNING allows no join. */
export function buildUnitNameField(unitId: Column): SQL<UnitName> {
  const unitName = sql`json_build_object('building', ${units.building}, 'label', ${units.label})`;
  return sql`(select ${unitName} from ${units} where ${eq(units.id, unitId)})`;
}

const sortKeySchema = z.tuple([
  createTextSchema(MAX_NAME_LENGTH),
  createTextSchema(MAX_NAME_LENGTH),
]);

/** Keyset condition of a list ordered by unitSortKey. */
export function buildUnitCursorCondition(cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  const [building, label] = decodeCursor(cursor, sortKeySchema);
  return sql`(${unitSortKey}) > (lower(${building}), length(${label}), lower(${label}))`;
}

export function selectUnitPage(
  { orm }: Executor,
  communityId: string,
  { cursor, limit }: PageQuery,
): Promise<Unit[]> {
  return orm
    .select()
    .from(units)
    .where(and(eq(units.communityId, communityId), buildUnitCursorCondition(cursor)))
    .orderBy(unitSortKey)
    .limit(limit + 1);
}

export async function findUnit(
  { orm }: Executor,
  communityId: string,
  unitId: string,
): Promise<Unit | undefined> {
  const [unit] = await orm
    .select()
    .from(units)
    .where(and(eq(units.id, unitId), eq(units.communityId, communityId)));
  return unit;
}

export async function insertUnit({ orm }: Executor, row: typeof units.$inferInsert): Promise<Unit> {
  return getOnlyRow(await orm.insert(units).values(row).returning());
}

/** Returns the ids of the inserted units. */
export async function insertMissingUnits(
  { orm }: Executor,
  rows: (typeof units.$inferInsert)[],
): Promise<string[]> {
  const results = await runInBatches(rows, (batch) =>
    orm
      .insert(units)
      .select(selectFromJson(units, batch))
      .onConflictDoNothing()
      .returning({ id: units.id }),
  );
  return results.flat().map(({ id }) => id);
}

export function selectUnitNames(
  { orm }: Executor,
  communityId: string,
): Promise<(UnitName & { id: string })[]> {
  return orm
    .select({ id: units.id, building: units.building, label: units.label })
    .from(units)
    .where(eq(units.communityId, communityId))
    .orderBy(unitSortKey);
}

export async function updateUnit(
  { orm }: Executor,
  unitId: string,
  changes: Partial<CreateUnitInput>,
): Promise<Unit> {
  return getOnlyRow(await orm.update(units).set(changes).where(eq(units.id, unitId)).returning());
}
