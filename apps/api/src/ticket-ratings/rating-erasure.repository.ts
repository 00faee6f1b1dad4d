import { inArray } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { tickets } from '../tickets/tickets.tables';
import type { DeletedAccount } from '../users/users.service';
import { ticketRatings } from './ticket-ratings.tables';

export async function redactRatingComments(
  { orm }: Executor,
  { membershipIds }: DeletedAccount,
): Promise<void> {
  const ticketIds = orm
    .select({ id: tickets.id })
    .from(tickets)
    .where(inArray(tickets.membershipId, membershipIds));
  await orm
    .update(ticketRatings)
    .set({ comment: '' })
    .where(inArray(ticketRatings.ticketId, ticketIds));
}
