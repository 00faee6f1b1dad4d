import { sql } from 'drizzle-orm';
import { check, integer, pgEnum, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INSTANT } from '#platform/database/columns';

/** The most recent outage of each door or kiosk that managers were notified of. */
export const deviceAlerts = pgTable('device_alerts', {
  /** A door's or a kiosk's id. */
  targetId: uuid().primaryKey(),
  /** Identifies the outage. Any later heartbeat changes this value for the next one. */
  offlineSince: timestamp(INSTANT).notNull(),
});

export const doorAlertKindEnum = pgEnum('door_alert_kind', ['fault', 'propped']);

/** Each door's most recent fault, and most recent time left open, that staff were notified of. */
export const doorAlerts = pgTable(
  'door_alerts',
  {
    doorId: uuid().notNull(),
    kind: doorAlertKindEnum().notNull(),
    /** Identifies the occurrence. */
    startedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [primaryKey({ columns: [table.doorId, table.kind] })],
);

/** One row: the current period in which at least one API process has checked the devices. */
export const apiUptime = pgTable(
  'api_uptime',
  {
    id: integer().primaryKey().default(1),
    startedAt: timestamp(INSTANT).notNull(),
    lastCheckedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [check('api_uptime_single_row', sql`${table.id} = 1`)],
);
