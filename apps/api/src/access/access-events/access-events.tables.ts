import { ACCESS_METHODS, ACCESS_RESULTS, RELAY_STATUSES } from '@foyer/contracts/access-events';
import type { MessageDescriptor } from '@foyer/contracts/messages';
import { DOOR_OPEN_DURATION_MS } from '@foyer/contracts/unlock-timing';
import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { INSTANT } from '#platform/database/columns';
import { doors } from '../doors/doors.tables';

export const accessMethodEnum = pgEnum('access_method', ACCESS_METHODS);
export const accessResultEnum = pgEnum('access_result', ACCESS_RESULTS);
export const relayStatusEnum = pgEnum('relay_status', RELAY_STATUSES);

/** Matches an event that still names a person, a unit or a guest. */
export const isIdentifiedEvent = sql`coalesce(access_events.user_id, access_events.membership_id,
  access_events.unit_id, access_events.key_id, access_events.visit_id) is not null`;

/** Only doorId is a foreign key: the log outlives the controllers, keys and visits that it names. */
export const accessEvents = pgTable(
  'access_events',
  {
    id: uuid().primaryKey(),
    requestId: uuid().notNull().unique('access_events_request_id_unique'),
    communityId: uuid().notNull(),
    doorId: uuid()
      .notNull()
      .references(() => doors.id),
    /** The controller that was sent the command. null when no command was sent. */
    controllerId: uuid(),
    /** The user who acted. null for a key holder. */
    userId: uuid(),
    /** The membership whose rights were used: the user's own, or that of a key's issuer. */
    membershipId: uuid(),
    unitId: uuid(),
    keyId: uuid(),
    visitId: uuid(),
    method: accessMethodEnum().notNull(),
    /** The door's release time at the moment of the attempt. */
    pulseDurationMs: integer().notNull().default(DOOR_OPEN_DURATION_MS),
    result: accessResultEnum().notNull(),
    reason: text(),
    /** The sentence that accompanied `reason`, returned again when requestId is repeated. */
    reasonMessage: jsonb().$type<MessageDescriptor>(),
    /** The English sentence of an event that has no reasonMessage. */
    reasonText: text(),
    relayStatus: relayStatusEnum().notNull(),
    /** Whether relayStatus came from the controller. */
    isReported: boolean().notNull(),
    at: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index('access_events_community_index').on(table.communityId, table.at, table.id),
    // Without communityId in front, the planner takes it and the filter as independent conditions,
    // expects one row, and sorts all of the door's or unit's events.
    index('access_events_door_index').on(table.communityId, table.doorId, table.at, table.id),
    index('access_events_unit_index').on(table.communityId, table.unitId, table.at, table.id),
    index('access_events_method_index').on(table.communityId, table.method, table.at, table.id),
    index('access_events_denied_index')
      .on(table.communityId, table.at, table.id)
      .where(sql`${table.result} = 'denied'`),
    // An unlock that opens its door adds no entry to this index.
    index('access_events_not_pulsed_index')
      .on(table.communityId, table.at, table.id)
      .where(sql`${table.relayStatus} = 'not_pulsed'`),
    index('access_events_key_index')
      .on(table.keyId, table.at, table.id)
      .where(isNotNull(table.keyId)),
    index('access_events_visit_index').on(table.visitId).where(isNotNull(table.visitId)),
    // Lets the entries per day be counted from the index alone.
    index('access_events_pulsed_index')
      .on(table.communityId, table.at)
      .where(sql`${table.relayStatus} = 'pulsed'`),
    index('access_events_membership_index').on(table.membershipId, table.at, table.id),
    index('access_events_identified_index')
      .on(table.communityId, table.at)
      .where(isIdentifiedEvent),
    index('access_events_unreported_index')
      .on(table.controllerId)
      .where(sql`${table.relayStatus} = 'unconfirmed' and not ${table.isReported}`),
  ],
);

export type AccessEventRow = typeof accessEvents.$inferSelect;
