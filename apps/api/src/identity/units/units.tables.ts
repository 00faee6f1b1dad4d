import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { foldSearchExpression } from '#platform/database/search-text';
import { buildBuildingForeignKey } from '../buildings/buildings.tables';
import { communities } from '../communities/communities.tables';

export const UNIT_LABEL_CONSTRAINT = 'units_label_unique';

export const units = pgTable(
  'units',
  {
    id: uuid().primaryKey().defaultRandom(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    label: text().notNull(),
    building: text().notNull().default(''),
    floor: integer(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(foldSearchExpression(sql`building || ' ' || label`)),
    directionsText: text().notNull().default(''),
    /** Management's text while residents have replaced it, and otherwise null. */
    managementDirectionsText: text(),
    /** The memberships that have edited directionsText since management wrote it. */
    directionsAuthorIds: uuid().array().notNull().default([]),
    /** Set by a transfer, after which only the access log may still name the unit. */
    hasFormerMember: boolean().notNull().default(false),
  },
  (table) => [
    buildBuildingForeignKey('units_building_fk', table),
    uniqueIndex(UNIT_LABEL_CONSTRAINT).on(
      table.communityId,
      sql`lower(${table.building})`,
      sql`length(${table.label})`,
      sql`lower(${table.label})`,
    ),
    // Covers the search and the lists in unitSortKey order.
    index('units_list_index').on(
      table.communityId,
      sql`lower(${table.building})`,
      sql`length(${table.label})`,
      sql`lower(${table.label})`,
      table.id,
      table.building,
      table.label,
      table.floor,
      table.searchText,
    ),
  ],
);

/** The order of the unique index. Sorting by length puts unit 99 before unit 101. */
export const unitSortKey = sql`lower(${units.building}), length(${units.label}), lower(${units.label})`;
