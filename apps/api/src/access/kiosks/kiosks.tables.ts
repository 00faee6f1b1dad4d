import { isNull } from 'drizzle-orm';
import { boolean, index, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { communities } from '#identity/communities/communities.tables';
import { INSTANT } from '#platform/database/columns';
import { doors } from '../doors/doors.tables';

export const KIOSK_DOOR_CONSTRAINT = 'kiosks_door_unique';

/** A retired kiosk keeps its row, because visits refer to it. */
export const kiosks = pgTable(
  'kiosks',
  {
    id: uuid().primaryKey().defaultRandom(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    doorId: uuid()
      .notNull()
      .references(() => doors.id),
    name: text().notNull(),
    isKeypadOnly: boolean().notNull().default(false),
    afterHoursPhone: text().notNull().default(''),
    /** As its tablet last reported. */
    hasMicrophone: boolean().notNull().default(true),
    retiredAt: timestamp(INSTANT),
  },
  (table) => [
    uniqueIndex(KIOSK_DOOR_CONSTRAINT).on(table.doorId).where(isNull(table.retiredAt)),
    index('kiosks_community_index').on(table.communityId),
  ],
);

export type KioskRow = typeof kiosks.$inferSelect;

export const isKioskInService = isNull(kiosks.retiredAt);

/** The tablet that is paired as a kiosk. Pairing another replaces the row, and so the id. */
export const kioskDevices = pgTable('kiosk_devices', {
  id: uuid().primaryKey().defaultRandom(),
  kioskId: uuid()
    .notNull()
    .unique('kiosk_devices_kiosk_id_unique')
    .references(() => kiosks.id),
  tokenHash: text().notNull().unique('kiosk_devices_token_hash_unique'),
  pairedAt: timestamp(INSTANT).notNull(),
  socketId: text(),
  lastSeenAt: timestamp(INSTANT),
});
