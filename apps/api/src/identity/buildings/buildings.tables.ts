import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  type ForeignKeyBuilder,
  foreignKey,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { communities } from '../communities/communities.tables';

export const BUILDING_NAME_CONSTRAINT = 'buildings_lowercase_name_unique';

export const buildings = pgTable(
  'buildings',
  {
    id: uuid().primaryKey().defaultRandom(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    /** Empty in the row that the units without a building name share. */
    name: text().notNull(),
    /** The keys of other names that a roster may use: former ones, and ones that a manager confirmed. */
    aliasKeys: text().array().notNull().default([]),
  },
  (table) => [
    uniqueIndex(BUILDING_NAME_CONSTRAINT).on(table.communityId, sql`lower(${table.name})`),
    // A foreign key cannot refer to an expression index.
    unique('buildings_name_unique').on(table.communityId, table.name),
  ],
);

/** Ties a table's `building` column to a building's name, so that a rename updates it too. */
export function buildBuildingForeignKey(
  constraintName: string,
  table: { communityId: AnyPgColumn; building: AnyPgColumn },
): ForeignKeyBuilder {
  return foreignKey({
    name: constraintName,
    columns: [table.communityId, table.building],
    foreignColumns: [buildings.communityId, buildings.name],
  }).onUpdate('cascade');
}
