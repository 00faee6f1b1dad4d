import { and, eq } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import type { MemberPrincipal } from '#platform/principals/principals';
import { isVisibleTicket } from '../tickets/tickets.repository';
import { type TicketRow, tickets } from '../tickets/tickets.tables';
import { type TicketRatingRow, ticketRatings } from './ticket-ratings.tables';

export interface TicketWithRatingRow extends Pick<TicketRow, 'membershipId' | 'resolvedAt'> {
  rating: TicketRatingRow | null;
}

export async function findTicketWithRating(
  { orm }: Executor,
  member: MemberPrincipal,
  ticketId: string,
): Promise<TicketWithRatingRow | undefined> {
  const [row] = await orm
    .select({
      membershipId: tickets.membershipId,
      resolvedAt: tickets.resolvedAt,
      rating: ticketRatings,
    })
    .from(tickets)
    .leftJoin(ticketRatings, eq(ticketRatings.ticketId, tickets.id))
    .where(and(eq(tickets.id, ticketId), isVisibleTicket(member)));
  return row;
}

/** Returns false if the ticket already has a rating. */
export async function insertRating({ orm }: Transaction, row: TicketRatingRow): Promise<boolean> {
  const { rowCount } = await orm.insert(ticketRatings).values(row).onConflictDoNothing();
  return rowCount === 1;
}
