import { createTextSchema, MAX_NAME_LENGTH, type PageQuery } from '@foyer/contracts/common';
import type { Unit, UpdateUnitInput } from '@foyer/contracts/units';
import { and, type Column, eq, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { decodeCursor } from '#platform/database/pagination';
import { selectJsonRows } from '#platform/database/untyped-json-rows';
import { preparePartialUpdate, prepareQuery } from '#platform/database/untyped-prepare-query';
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

const hasId = eq(units.id, sql.placeholder('unitId'));
const isInCommunity = eq(units.communityId, sql.placeholder('communityId'));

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

const matchesUnitKey = and(hasId, isInCommunity);

const unitQuery = prepareQuery('unit', (orm) => orm.select().from(units).where(matchesUnitKey));

export async function findUnit(
  executor: Executor,
  communityId: string,
  unitId: string,
): Promise<Unit | undefined> {
  const [unit] = await unitQuery(executor).execute({ communityId, unitId });
  return unit;
}

const insertUnitQuery = prepareQuery('insert_unit', (orm) =>
  orm.insert(units).select(selectJsonRows(units)).returning(),
);

export async function insertUnit(
  executor: Executor,
  row: typeof units.$inferInsert,
): Promise<Unit> {
  return getOnlyRow(await insertUnitQuery(executor).execute({ rows: JSON.stringify([row]) }));
}

const insertMissingUnitsQuery = prepareQuery('insert_missing_units', (orm) =>
  orm.insert(units).select(selectJsonRows(units)).onConflictDoNothing(),
);

/** Returns the number of inserted units. */
export async function insertMissingUnits(
  executor: Executor,
  rows: (typeof units.$inferInsert)[],
): Promise<number> {
  const parameters = { rows: JSON.stringify(rows) };
  const { rowCount } = await insertMissingUnitsQuery(executor).execute(parameters);
  return rowCount ?? 0;
}

const unitNamesQuery = prepareQuery('unit_names', (orm) =>
  orm
    .select({ id: units.id, building: units.building, label: units.label })
    .from(units)
    .where(isInCommunity)
    .orderBy(unitSortKey),
);

export function selectUnitNames(
  executor: Executor,
  communityId: string,
): Promise<(UnitName & { id: string })[]> {
  return unitNamesQuery(executor).execute({ communityId });
}

const updateUnitQuery = preparePartialUpdate('update_unit', (orm, placeholders) =>
  orm.update(units).set(placeholders).where(matchesUnitKey).returning(),
);

export async function updateUnit(
  executor: Executor,
  communityId: string,
  unitId: string,
  changes: UpdateUnitInput,
): Promise<Unit | undefined> {
  const parameters = { ...changes, communityId, unitId };
  const [unit] = await updateUnitQuery(executor, changes).execute(parameters);
  return unit;
}
