import { OPEN_TICKET_STATES, TICKET_STATES } from '@foyer/contracts/ticket-states';
import { TICKET_CATEGORIES, TICKET_PRIORITIES } from '@foyer/contracts/tickets';
import { and, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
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
import { foldSearchExpression } from '#platform/database/search-text';

export const ticketCategoryEnum = pgEnum('ticket_category', TICKET_CATEGORIES);
export const ticketPriorityEnum = pgEnum('ticket_priority', TICKET_PRIORITIES);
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
    /** The creator filed it for a common area or for someone else's unit. */
    isFiledByStaff: boolean().notNull().default(false),
    /** null for a common area, which `location` may name. */
    unitId: uuid().references(() => units.id),
    location: text().notNull().default(''),
    category: ticketCategoryEnum().notNull(),
    description: text().notNull(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(foldSearchExpression(sql`location || ' ' || description`)),
    photoIds: uuid().array().notNull(),
    permissionToEnter: boolean().notNull(),
    state: ticketStateEnum().notNull(),
    priority: ticketPriorityEnum().notNull().default('normal'),
    assigneeId: uuid().references(() => users.id),
    /** Excludes internal comments, which change nothing in this row. */
    commentCount: integer().notNull().default(0),
    hasNewComment: boolean().notNull().default(false),
    createdAt: timestamp(INSTANT).notNull(),
    updatedAt: timestamp(INSTANT).notNull(),
    resolvedAt: timestamp(INSTANT),
  },
  (table) => [
    uniqueIndex('tickets_request_id_unique').on(table.membershipId, table.requestId),
    index('tickets_membership_index').on(table.membershipId, table.createdAt, table.id),
    index('tickets_community_index').on(table.communityId, table.createdAt, table.id),
    index('tickets_unit_index').on(table.unitId),
    index('tickets_assignee_index')
      .on(table.assigneeId, table.state)
      .where(isNotNull(table.assigneeId)),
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

export const isUnassignedTicket = and(
  inArray(tickets.state, OPEN_TICKET_STATES),
  isNull(tickets.assigneeId),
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
    /** Only members with tickets.work may learn that the comment exists. */
    isInternal: boolean().notNull().default(false),
    photoIds: uuid().array().notNull().default([]),
    at: timestamp(INSTANT).notNull(),
  },
  (table) => [
    uniqueIndex('ticket_entries_request_id_unique').on(table.ticketId, table.requestId),
    index('ticket_entries_author_index').on(table.authorId).where(isNotNull(table.body)),
    check('ticket_entries_state_or_body', sql`num_nonnulls(${table.state}, ${table.body}) = 1`),
  ],
);

export type TicketRow = typeof tickets.$inferSelect;
export type TicketEntryRow = Omit<typeof ticketEntries.$inferSelect, 'sequenceNumber'>;
