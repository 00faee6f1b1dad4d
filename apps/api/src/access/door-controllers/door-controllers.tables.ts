import { DOOR_MOVEMENTS } from '@foyer/contracts/access-events';
import { DOOR_FAULTS, SENSOR_STATES } from '@foyer/contracts/controller-status';
import { integer, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INSTANT } from '#platform/database/columns';
import { accessEvents } from '../access-events/access-events.tables';
import { doors } from '../doors/doors.tables';

export const doorFaultEnum = pgEnum('door_fault', DOOR_FAULTS);
export const sensorStateEnum = pgEnum('sensor_state', SENSOR_STATES);
export const doorMovementEnum = pgEnum('door_movement', DOOR_MOVEMENTS);

/** A door has at most one controller. Pairing another replaces the row, and so the id. */
export const doorControllers = pgTable('door_controllers', {
  id: uuid().primaryKey().defaultRandom(),
  doorId: uuid()
    .notNull()
    .unique('door_controllers_door_id_unique')
    .references(() => doors.id),
  tokenHash: text().notNull().unique('door_controllers_token_hash_unique'),
  pairedAt: timestamp(INSTANT).notNull(),
  socketId: text(),
  lastSeenAt: timestamp(INSTANT),
  /** This column and those below come from the latest heartbeat. */
  version: text(),
  rulesVersion: integer(),
  fault: doorFaultEnum(),
  /** Kept when one fault turns into another. */
  faultSince: timestamp(INSTANT),
  sensorState: sensorStateEnum().notNull().default('unknown'),
  /** Since when the door has stood open outside a hold. Kept while the sensor is lost. */
  proppedSince: timestamp(INSTANT),
});

export type DoorControllerRow = typeof doorControllers.$inferSelect;

/** What a door's sensor saw after the release of one access event. */
export const doorMovements = pgTable('door_movements', {
  eventId: uuid()
    .primaryKey()
    .references(() => accessEvents.id, { onDelete: 'cascade' }),
  movement: doorMovementEnum().notNull(),
});
