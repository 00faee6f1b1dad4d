import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { isAnyOf } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { ticketEntries, tickets } from './tickets.tables';

const REDACTED_DESCRIPTION = 'Removed when the resident deleted their account.';

const isComment = isNotNull(ticketEntries.body);

const clearPermissionQuery = prepareQuery('clear_permission_to_enter', (orm) =>
  orm
    .update(tickets)
    .set({ permissionToEnter: false })
    .where(eq(tickets.membershipId, sql.placeholder('membershipId'))),
);

export async function clearPermissionToEnter(
  executor: Executor,
  membershipId: string,
): Promise<void> {
  await clearPermissionQuery(executor).execute({ membershipId });
}

const redactTicketsQuery = prepareQuery('redact_tickets', (orm) =>
  orm
    .update(tickets)
    .set({ description: REDACTED_DESCRIPTION, photoIds: [] })
    .where(isAnyOf(tickets.membershipId, 'membershipIds'))
    .returning({ id: tickets.id }),
);

/** Returns the ids of the changed tickets. */
export async function redactTickets(
  executor: Executor,
  membershipIds: string[],
): Promise<string[]> {
  const rows = await redactTicketsQuery(executor).execute({ membershipIds });
  return rows.map((row) => row.id);
}

const deleteCommentsQuery = prepareQuery('delete_account_comments', (orm) => {
  const isByUser = eq(ticketEntries.authorId, sql.placeholder('userId'));
  return orm
    .delete(ticketEntries)
    .where(and(isComment, or(isByUser, isAnyOf(ticketEntries.ticketId, 'ownTicketIds'))))
    .returning({ ticketId: ticketEntries.ticketId });
});

const recountCommentsQuery = prepareQuery('recount_ticket_comments', (orm) => {
  const isTicketComment = and(eq(ticketEntries.ticketId, tickets.id), isComment);
  return orm
    .update(tickets)
    .set({ commentCount: orm.$count(ticketEntries, isTicketComment) })
    .where(isAnyOf(tickets.id, 'ticketIds'));
});

/** Deletes the user's comments and the replies on their tickets. Returns the affected tickets' ids. */
export async function deleteAccountComments(
  executor: Executor,
  account: { userId: string; ownTicketIds: string[] },
): Promise<string[]> {
  const rows = await deleteCommentsQuery(executor).execute(account);
  const ticketIds = [...new Set(rows.map((row) => row.ticketId))];
  await recountCommentsQuery(executor).execute({ ticketIds });
  return ticketIds;
}
