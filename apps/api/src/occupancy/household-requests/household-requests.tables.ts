import {
  HOUSEHOLD_REQUEST_KINDS,
  HOUSEHOLD_REQUEST_STATES,
} from '@foyer/contracts/household-requests';
import { isNotNull, sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import { users } from '#identity/users/users.tables';
import { INSTANT } from '#platform/database/columns';
import { expectedResidents } from '../expected-residents/expected-residents.tables';
import { invites } from '../invites/invites.tables';

export const householdRequestStateEnum = pgEnum(
  'household_request_state',
  HOUSEHOLD_REQUEST_STATES,
);

export const householdRequestKindEnum = pgEnum('household_request_kind', HOUSEHOLD_REQUEST_KINDS);

/** A request is deleted when its person accepts their invite or its requester leaves the unit. */
export const householdRequests = pgTable(
  'household_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: householdRequestKindEnum().notNull().default('invite'),
    /** The requester's membership. A join has none until it is approved. */
    membershipId: uuid().references(() => memberships.id),
    /** For a join, the user who asks and the invite whose code they entered. */
    applicantUserId: uuid().references(() => users.id),
    inviteId: uuid().references(() => invites.id, { onDelete: 'cascade' }),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    communityId: uuid().notNull(),
    displayName: text().notNull(),
    email: text(),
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
    index('household_requests_unit_index').on(table.unitId),
    index('household_requests_applicant_index')
      .on(table.applicantUserId)
      .where(isNotNull(table.applicantUserId)),
    index('household_requests_invite_index').on(table.inviteId).where(isNotNull(table.inviteId)),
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
