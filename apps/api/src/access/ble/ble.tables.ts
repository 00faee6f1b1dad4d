import { index, integer, pgTable, primaryKey, timestamp, unique, uuid } from 'drizzle-orm/pg-core';
import { INSTANT } from '#platform/database/columns';
import { doors } from '../doors/doors.tables';

/**
 * What one session has been issued under one membership. A refresh updates the row, so repeated
 * requests grow neither this table nor a door's revocations. The row outlives its session.
 */
export const bleGrants = pgTable(
  'ble_grants',
  {
    id: uuid().primaryKey().defaultRandom(),
    sessionId: uuid().notNull(),
    membershipId: uuid().notNull(),
    communityId: uuid().notNull(),
    /** Every door for which the session may hold a credential. */
    doorIds: uuid().array().notNull(),
    /** serialNumber and expiresAt are those of the newest credentials. */
    serialNumber: integer().notNull().default(1),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    unique('ble_grants_session_membership_unique').on(table.sessionId, table.membershipId),
    index('ble_grants_community_index').on(table.communityId, table.membershipId),
  ],
);

/** Revokes a grant's credentials for one door, up to and including serialNumber. */
export const bleRevocations = pgTable(
  'ble_revocations',
  {
    doorId: uuid()
      .notNull()
      .references(() => doors.id),
    /** Or the id of a membership or a session, for all of its grants. */
    grantId: uuid().notNull(),
    serialNumber: integer().notNull(),
    /** By then, all of the revoked credentials have expired. */
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.doorId, table.grantId] }),
    index('ble_revocations_grant_index').on(table.grantId),
  ],
);

export type BleRevocationRow = typeof bleRevocations.$inferSelect;
