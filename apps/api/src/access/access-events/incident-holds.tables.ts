import { and, eq, gte, lt, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { index, type PgColumn, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import { INSTANT } from '#platform/database/columns';
import { doors } from '../doors/doors.tables';
import { accessEvents } from './access-events.tables';

// These tables are here because the erasure of events and keys reads them.
// intercom/incident-holds writes them.

/** A row exempts its records from the retention period. A job deletes it after endsAt. */
export const incidentHolds = pgTable(
  'incident_holds',
  {
    id: uuid().primaryKey().defaultRandom(),
    requestId: uuid(),
    communityId: uuid().notNull(),
    doorId: uuid()
      .notNull()
      .references(() => doors.id),
    /** The range includes rangeStart and excludes rangeEnd. */
    rangeStart: timestamp(INSTANT).notNull(),
    rangeEnd: timestamp(INSTANT).notNull(),
    reason: text().notNull(),
    endsAt: timestamp(INSTANT).notNull(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    unique('incident_holds_request_id_unique').on(table.requestId, table.communityId),
    index('incident_holds_community_index').on(table.communityId),
  ],
);

export type IncidentHoldRow = typeof incidentHolds.$inferSelect;

/** Whom a held event named before that person was erased. Only a hold's archive shows it. */
export const heldNames = pgTable('held_names', {
  eventId: uuid()
    .primaryKey()
    .references(() => accessEvents.id, { onDelete: 'cascade' }),
  communityId: uuid().notNull(),
  name: text().notNull(),
});

/** A condition on `incidentHolds`. */
export function isWithinHold(doorId: SQLWrapper, time: SQLWrapper): SQL | undefined {
  return and(
    eq(incidentHolds.doorId, doorId),
    gte(time, incidentHolds.rangeStart),
    lt(time, incidentHolds.rangeEnd),
  );
}

export function isOutsideHolds(doorId: SQLWrapper, time: SQLWrapper): SQL {
  return sql`not exists (select from ${incidentHolds} where ${isWithinHold(doorId, time)})`;
}

/** Joins `incidentHolds` and `accessEvents`. communityId lets it use access_events_door_index. */
export const isEventOfHold = and(
  eq(accessEvents.communityId, incidentHolds.communityId),
  isWithinHold(accessEvents.doorId, accessEvents.at),
);

/** Whether one of the community's held events has `id` in `eventColumn`. */
export function isInHeldEvent(communityId: string, eventColumn: PgColumn, id: SQLWrapper): SQL {
  return sql`(${id} in (select ${eventColumn} from ${incidentHolds}
    join ${accessEvents} on ${isEventOfHold}
    where ${eq(incidentHolds.communityId, communityId)} and ${eventColumn} is not null))`;
}
