import { and, eq, inArray } from 'drizzle-orm';
import type { ErasedPerson } from '#identity/personal-data/personal-data.service';
import type { Executor } from '#platform/database/database';
import { tickets } from '../tickets/tickets.tables';
import { ticketRatings } from './ticket-ratings.tables';

export async function redactRatingComments(
  { orm }: Executor,
  { membershipIds }: ErasedPerson,
): Promise<void> {
  await orm
    .update(ticketRatings)
    .set({ comment: '' })
    .from(tickets)
    .where(
      and(eq(tickets.id, ticketRatings.ticketId), inArray(tickets.membershipId, membershipIds)),
    );
}
