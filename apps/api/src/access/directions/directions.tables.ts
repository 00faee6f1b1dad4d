import type { Coordinates } from '@foyer/contracts/directions';
import { sql } from 'drizzle-orm';
import { doublePrecision, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { buildBuildingForeignKey } from '#identity/buildings/buildings.tables';
import { communities } from '#identity/communities/communities.tables';
import { doors } from '../doors/doors.tables';

export const entrances = pgTable('entrances', {
  doorId: uuid()
    .primaryKey()
    .references(() => doors.id),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
});

export const buildingRoutes = pgTable(
  'building_routes',
  {
    id: uuid().primaryKey().defaultRandom(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    building: text().notNull(),
    lowercaseBuilding: text().notNull().generatedAlwaysAs(sql`lower(building)`),
    points: jsonb().$type<Coordinates[]>().notNull(),
  },
  (table) => [
    buildBuildingForeignKey('building_routes_building_fk', table),
    uniqueIndex('building_routes_building_unique').on(table.communityId, table.lowercaseBuilding),
  ],
);
