import { pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INSTANT } from '#platform/database/columns';
import { doors } from '../doors/doors.tables';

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
});
