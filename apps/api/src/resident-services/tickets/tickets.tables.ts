import { TICKET_STATES } from '@foyer/contracts/ticket-states';
import { TICKET_CATEGORIES } from '@foyer/contracts/tickets';
import { isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import { users } from '#identity/users/users.tables';
import { INSTANT } from '#platform/database/columns';

export const ENTRY_REQUEST_ID_CONSTRAINT = 'ticket_entries_request_id_unique';

export const ticketCategoryEnum = pgEnum('ticket_category', TICKET_CATEGORIES);
export const ticketStateEnum = pgEnum('ticket_state', TICKET_STATES);

export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey(),
    requestId: uuid().notNull().defaultRandom(),
    /** The creator's membership. communityId and creatorId are copied from it. */
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id),
    communityId: uuid().notNull(),
    creatorId: uuid().notNull(),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    category: ticketCategoryEnum().notNull(),
    description: text().notNull(),
    photoIds: uuid().array().notNull(),
    permissionToEnter: boolean().notNull(),
    state: ticketStateEnum().notNull(),
    commentCount: integer().notNull().default(0),
    createdAt: timestamp(INSTANT).notNull(),
    updatedAt: timestamp(INSTANT).notNull(),
    resolvedAt: timestamp(INSTANT),
  },
  (table) => [
    uniqueIndex('tickets_request_id_unique').on(table.membershipId, table.requestId),
    index('tickets_membership_index').on(table.membershipId, table.createdAt, table.id),
    index('tickets_community_index').on(table.communityId, table.createdAt, table.id),
    // The trailing category lets the board's counts be read from the index alone.
    index('tickets_board_index').on(
      table.communityId,
      table.state,
      table.createdAt,
      table.id,
      table.category,
    ),
  ],
);

/** The state changes and comments that follow a ticket's submission. */
export const ticketEntries = pgTable(
  'ticket_entries',
  {
    id: uuid().primaryKey(),
    /** Orders entries whose `at` is equal, or comes from hosts with different clocks. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    requestId: uuid(),
    ticketId: uuid()
      .notNull()
      .references(() => tickets.id),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    state: ticketStateEnum(),
    body: text(),
    at: timestamp(INSTANT).notNull(),
  },
  (table) => [
    uniqueIndex(ENTRY_REQUEST_ID_CONSTRAINT).on(table.ticketId, table.requestId),
    index('ticket_entries_author_index').on(table.authorId).where(isNotNull(table.body)),
    check('ticket_entries_state_or_body', sql`num_nonnulls(${table.state}, ${table.body}) = 1`),
  ],
);

export type TicketRow = typeof tickets.$inferSelect;
export type TicketEntryRow = Omit<typeof ticketEntries.$inferSelect, 'sequenceNumber'>;
