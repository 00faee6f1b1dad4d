import { createTextSchema, MAX_NAME_LENGTH, type PageQuery } from '@foyer/contracts/common';
import type { Unit, UpdateUnitInput } from '@foyer/contracts/units';
import { and, eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Executor } from '../database/database';
import { getOnlyRow } from '../database/get-only-row';
import { decodeCursor } from '../database/pagination';
import { prepareQuery } from '../database/prepare-query';
import { unitSortKey, units } from './units.tables';

const sortKeySchema = z.tuple([
  createTextSchema(MAX_NAME_LENGTH),
  createTextSchema(MAX_NAME_LENGTH),
]);

const unitPageQuery = prepareQuery('unit_page', (orm) => {
  const building = sql.placeholder('building');
  const label = sql.placeholder('label');
  const isAfterCursor = sql`(${unitSortKey}) > (lower(${building}), length(${label}), lower(${label}))`;
  return orm
    .select()
    .from(units)
    .where(and(eq(units.communityId, sql.placeholder('communityId')), isAfterCursor))
    .orderBy(unitSortKey)
    .limit(sql.placeholder('rowLimit'));
});

export function selectUnitPage(
  executor: Executor,
  communityId: string,
  { cursor, limit }: PageQuery,
): Promise<Unit[]> {
  const [building, label] = cursor ? decodeCursor(cursor, sortKeySchema) : ['', ''];
  return unitPageQuery(executor).execute({ communityId, building, label, rowLimit: limit + 1 });
}

const unitQuery = prepareQuery('unit', (orm) =>
  orm
    .select()
    .from(units)
    .where(
      and(
        eq(units.id, sql.placeholder('unitId')),
        eq(units.communityId, sql.placeholder('communityId')),
      ),
    ),
);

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

export async function updateUnit(
  { orm }: Executor,
  communityId: string,
  unitId: string,
  changes: UpdateUnitInput,
): Promise<Unit | undefined> {
  const [unit] = await orm
    .update(units)
    .set(changes)
    .where(and(eq(units.id, unitId), eq(units.communityId, communityId)))
    .returning();
  return unit;
}
