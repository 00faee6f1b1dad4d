import { eq } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { createRowPlaceholders } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import type { MemberPrincipal } from '#platform/principals/principals';
import { isVisibleTicket } from '../tickets/tickets.repository';
import { type TicketRow, tickets } from '../tickets/tickets.tables';
import { type TicketRatingRow, ticketRatings } from './ticket-ratings.tables';

export interface TicketWithRatingRow extends Pick<TicketRow, 'membershipId' | 'resolvedAt'> {
  rating: TicketRatingRow | null;
}

const ticketWithRatingQuery = prepareQuery('ticket_with_rating', (orm) =>
  orm
    .select({
      membershipId: tickets.membershipId,
      resolvedAt: tickets.resolvedAt,
      rating: ticketRatings,
    })
    .from(tickets)
    .leftJoin(ticketRatings, eq(ticketRatings.ticketId, tickets.id))
    .where(isVisibleTicket),
);

export async function findTicketWithRating(
  executor: Executor,
  member: MemberPrincipal,
  ticketId: string,
): Promise<TicketWithRatingRow | undefined> {
  const [row] = await ticketWithRatingQuery(executor).execute({ ...member, ticketId });
  return row;
}

const insertRatingQuery = prepareQuery('insert_ticket_rating', (orm) =>
  orm.insert(ticketRatings).values(createRowPlaceholders(ticketRatings)).onConflictDoNothing(),
);

/** Returns false if the ticket already has a rating. */
export async function insertRating(
  transaction: Transaction,
  row: TicketRatingRow,
): Promise<boolean> {
  const { rowCount } = await insertRatingQuery(transaction).execute(row);
  return rowCount === 1;
}
