import { DOOR_AUDIENCES } from '@foyer/contracts/door-access';
import { isNull, sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { buildBuildingForeignKey } from '#identity/buildings/buildings.tables';
import { communities } from '#identity/communities/communities.tables';
import { INSTANT } from '#platform/database/columns';

export const DOOR_BEACON_CONSTRAINT = 'doors_beacon_unique';

export const doorAudienceEnum = pgEnum('door_audience', DOOR_AUDIENCES);

/** A retired door keeps its row, because access events refer to it. */
export const doors = pgTable(
  'doors',
  {
    id: uuid().primaryKey().defaultRandom(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    name: text().notNull(),
    audience: doorAudienceEnum().notNull(),
    building: text(),
    beaconUuid: uuid().notNull(),
    beaconMajor: integer().notNull(),
    beaconMinor: integer().notNull(),
    sortOrder: integer().generatedAlwaysAsIdentity(),
    retiredAt: timestamp(INSTANT),
  },
  (table) => [
    buildBuildingForeignKey('doors_building_fk', table),
    uniqueIndex(DOOR_BEACON_CONSTRAINT)
      .on(table.communityId, table.beaconUuid, table.beaconMajor, table.beaconMinor)
      .where(isNull(table.retiredAt)),
    index('doors_community_index').on(table.communityId, table.sortOrder),
    check(
      'doors_building_matches_audience',
      sql`(${table.audience} = 'building') = (${table.building} is not null)`,
    ),
  ],
);

export type DoorRow = typeof doors.$inferSelect;

export const isDoorInService = isNull(doors.retiredAt);
