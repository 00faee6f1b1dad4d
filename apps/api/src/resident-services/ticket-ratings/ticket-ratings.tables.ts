import { sql } from 'drizzle-orm';
import { check, pgTable, smallint, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INSTANT } from '#platform/database/columns';
import { tickets } from '../tickets/tickets.tables';

export const ticketRatings = pgTable(
  'ticket_ratings',
  {
    ticketId: uuid()
      .primaryKey()
      .references(() => tickets.id, { onDelete: 'cascade' }),
    score: smallint().notNull(),
    comment: text().notNull(),
    ratedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [check('ticket_ratings_score_in_range', sql`${table.score} between 1 and 5`)],
);

export type TicketRatingRow = typeof ticketRatings.$inferSelect;
