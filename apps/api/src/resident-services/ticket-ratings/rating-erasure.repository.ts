import { and, eq } from 'drizzle-orm';
import type { DeletedAccount } from '#identity/users/users.service';
import type { Executor } from '#platform/database/database';
import { isAnyOf } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { tickets } from '../tickets/tickets.tables';
import { ticketRatings } from './ticket-ratings.tables';

const redactCommentsQuery = prepareQuery('redact_rating_comments', (orm) =>
  orm
    .update(ticketRatings)
    .set({ comment: '' })
    .from(tickets)
    .where(
      and(eq(tickets.id, ticketRatings.ticketId), isAnyOf(tickets.membershipId, 'membershipIds')),
    ),
);

export async function redactRatingComments(
  executor: Executor,
  account: DeletedAccount,
): Promise<void> {
  await redactCommentsQuery(executor).execute(account);
}
