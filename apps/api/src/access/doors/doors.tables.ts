import { DOOR_AUDIENCES } from '@foyer/contracts/door-access';
import type { DoorOverride } from '@foyer/contracts/door-rules';
import { DEFAULT_DOOR_SETTINGS, DOOR_KINDS } from '@foyer/contracts/door-settings';
import type { WeeklyHours } from '@foyer/contracts/weekly-hours';
import { isNull, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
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
export const doorKindEnum = pgEnum('door_kind', DOOR_KINDS);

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
    sortOrder: integer().generatedByDefaultAsIdentity(),
    retiredAt: timestamp(INSTANT),
    kind: doorKindEnum().notNull().default(DEFAULT_DOOR_SETTINGS.kind),
    pulseDurationMs: integer().notNull().default(DEFAULT_DOOR_SETTINGS.pulseDurationMs),
    isShareable: boolean().notNull().default(DEFAULT_DOOR_SETTINGS.isShareable),
    isContinuousDuty: boolean().notNull().default(DEFAULT_DOOR_SETTINGS.isContinuousDuty),
    hasSensor: boolean().notNull().default(DEFAULT_DOOR_SETTINGS.hasSensor),
    maxOpenSeconds: integer().notNull().default(DEFAULT_DOOR_SETTINGS.maxOpenSeconds),
    openingHours: jsonb().$type<WeeklyHours[]>(),
    holdOpenHours: jsonb().$type<WeeklyHours[]>().notNull().default([]),
    hold: jsonb().$type<DoorOverride>(),
    holdSuspension: jsonb().$type<DoorOverride>(),
    closure: jsonb().$type<DoorOverride>(),
    lockdown: jsonb().$type<DoorOverride>(),
    /** Incremented with each change that the door's controller must receive. */
    rulesVersion: integer().notNull().default(0),
  },
  (table) => [
    buildBuildingForeignKey('doors_building_fk', table),
    uniqueIndex(DOOR_BEACON_CONSTRAINT)
      .on(table.communityId, table.beaconUuid, table.beaconMajor, table.beaconMinor)
      .where(isNull(table.retiredAt)),
    index('doors_community_index').on(table.communityId, table.sortOrder),
    check(
      'doors_hold_needs_continuous_duty',
      sql`${table.isContinuousDuty} or (${table.hold} is null and ${table.holdOpenHours} = '[]')`,
    ),
    check(
      'doors_building_matches_audience',
      sql`(${table.audience} = 'building') = (${table.building} is not null)`,
    ),
  ],
);

export type DoorRow = typeof doors.$inferSelect;

export const isDoorInService = isNull(doors.retiredAt);
