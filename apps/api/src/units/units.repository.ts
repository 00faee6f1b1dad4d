import { createTextSchema, MAX_NAME_LENGTH, type PageQuery } from '@foyer/contracts/common';
import type { Unit, UpdateUnitInput } from '@foyer/contracts/units';
import { and, arrayContains, eq, ne, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Executor } from '../database/database';
import { getOnlyRow } from '../database/get-only-row';
import { decodeCursor } from '../database/pagination';
import { preparePartialUpdate, prepareQuery } from '../database/prepare-query';
import { unitSortKey, units } from './units.tables';

const sortKeySchema = z.tuple([
  createTextSchema(MAX_NAME_LENGTH),
  createTextSchema(MAX_NAME_LENGTH),
]);

const cursorLabel = sql.placeholder('cursorLabel');

/** Keyset condition of a list ordered by unitSortKey. */
export const isAfterUnitCursor = sql`(${unitSortKey}) >
  (lower(${sql.placeholder('cursorBuilding')}), length(${cursorLabel}), lower(${cursorLabel}))`;

export function getUnitCursorParameters({ cursor, limit }: PageQuery): {
  cursorBuilding: string;
  cursorLabel: string;
  rowLimit: number;
} {
  const [building, label] = cursor ? decodeCursor(cursor, sortKeySchema) : ['', ''];
  return { cursorBuilding: building, cursorLabel: label, rowLimit: limit + 1 };
}

const unitPageQuery = prepareQuery('unit_page', (orm) =>
  orm
    .select()
    .from(units)
    .where(and(eq(units.communityId, sql.placeholder('communityId')), isAfterUnitCursor))
    .orderBy(unitSortKey)
    .limit(sql.placeholder('rowLimit')),
);

export function selectUnitPage(
  executor: Executor,
  communityId: string,
  query: PageQuery,
): Promise<Unit[]> {
  return unitPageQuery(executor).execute({ communityId, ...getUnitCursorParameters(query) });
}

const hasUnitKey = and(
  eq(units.id, sql.placeholder('unitId')),
  eq(units.communityId, sql.placeholder('communityId')),
);

const unitQuery = prepareQuery('unit', (orm) => orm.select().from(units).where(hasUnitKey));

export async function findUnit(
  executor: Executor,
  communityId: string,
  unitId: string,
): Promise<Unit | undefined> {
  const [unit] = await unitQuery(executor).execute({ communityId, unitId });
  return unit;
}

export async function insertUnit(
  { orm }: Executor,
  values: typeof units.$inferInsert,
): Promise<Unit> {
  return getOnlyRow(await orm.insert(units).values(values).returning());
}

export type NewUnit = Pick<Unit, 'building' | 'label' | 'floor'>;

/** Passes the rows as one JSON parameter, so their number is not bound by the parameter limit. */
export async function insertMissingUnits(
  { orm }: Executor,
  communityId: string,
  newUnits: NewUnit[],
): Promise<number> {
  const { rowCount } = await orm.execute(sql`
    insert into ${units} (community_id, building, label, floor)
    select ${communityId}, building, label, floor
    from json_to_recordset(${JSON.stringify(newUnits)}) as unit(building text, label text, floor int)
    on conflict do nothing`);
  return rowCount ?? 0;
}

export function selectAllUnits({ orm }: Executor, communityId: string): Promise<Unit[]> {
  return orm.select().from(units).where(eq(units.communityId, communityId)).orderBy(unitSortKey);
}

const updateUnitQuery = preparePartialUpdate('update_unit', (orm, placeholders) =>
  orm.update(units).set(placeholders).where(hasUnitKey).returning(),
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

/** Call before a resident's text replaces directionsText. */
export async function addDirectionsAuthor(
  { orm }: Executor,
  unitId: string,
  membershipId: string,
): Promise<void> {
  await orm
    .update(units)
    .set({
      managementDirectionsText: sql`coalesce(${units.managementDirectionsText}, ${units.directionsText})`,
      directionsAuthorIds: sql`array_remove(${units.directionsAuthorIds}, ${membershipId}) || ${membershipId}::uuid`,
    })
    .where(eq(units.id, unitId));
}

/** Call before management's `newText` replaces directionsText. Unchanged text keeps its authors. */
export async function clearDirectionsAuthors(
  { orm }: Executor,
  unitId: string,
  newText: string,
): Promise<void> {
  await orm
    .update(units)
    .set({ managementDirectionsText: null, directionsAuthorIds: [] })
    .where(and(eq(units.id, unitId), ne(units.directionsText, newText)));
}

/** Returns the unit if `authorId` had edited its directions. */
export async function restoreManagementDirections(
  { orm }: Executor,
  unitId: string,
  authorId: string,
): Promise<Unit | undefined> {
  const [unit] = await orm
    .update(units)
    .set({
      directionsText: sql`${units.managementDirectionsText}`,
      managementDirectionsText: null,
      directionsAuthorIds: [],
    })
    .where(and(eq(units.id, unitId), arrayContains(units.directionsAuthorIds, [authorId])))
    .returning();
  return unit;
}
