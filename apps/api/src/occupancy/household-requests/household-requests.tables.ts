import { HOUSEHOLD_REQUEST_STATES } from '@foyer/contracts/household-requests';
import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { memberships } from '#identity/memberships/memberships.tables';
import { INSTANT } from '#platform/database/columns';
import { expectedResidents } from '../expected-residents/expected-residents.tables';

export const householdRequestStateEnum = pgEnum(
  'household_request_state',
  HOUSEHOLD_REQUEST_STATES,
);

/** A request is deleted when its person joins or its requester moves out. */
export const householdRequests = pgTable(
  'household_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The requester's membership. communityId is copied from it. */
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id),
    communityId: uuid().notNull(),
    displayName: text().notNull(),
    email: text().notNull(),
    state: householdRequestStateEnum().notNull().default('pending'),
    /** Set by the approval. */
    expectedResidentId: uuid().references(() => expectedResidents.id, { onDelete: 'set null' }),
    createdAt: timestamp(INSTANT).notNull(),
    decidedAt: timestamp(INSTANT),
  },
  (table) => [
    uniqueIndex('household_requests_pending_unique')
      .on(table.membershipId, table.email)
      .where(sql`${table.state} = 'pending'`),
    index('household_requests_membership_index').on(table.membershipId),
    index('household_requests_resident_index').on(table.expectedResidentId),
    index('household_requests_community_index').on(
      table.communityId,
      table.state,
      table.createdAt,
      table.id,
    ),
  ],
);

export type HouseholdRequestRow = typeof householdRequests.$inferSelect;
