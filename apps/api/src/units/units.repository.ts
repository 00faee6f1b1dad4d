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
