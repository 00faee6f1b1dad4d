import { FINAL_TICKET_STATES, REOPEN_WINDOW_DAYS } from '@foyer/contracts/ticket-states';
import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, isNotNull, lt, ne, or, type SQL } from 'drizzle-orm';
import { memberships } from '#identity/memberships/memberships.tables';
import type { ErasedPerson } from '#identity/personal-data/personal-data.service';
import type { Executor, Transaction } from '#platform/database/database';
import { type TicketRow, ticketEntries, tickets } from './tickets.tables';

const REDACTED_DESCRIPTION = 'Removed with the resident’s personal data.';

const isFiledByResident = eq(tickets.isFiledByStaff, false);
const isPublicComment = and(isNotNull(ticketEntries.body), eq(ticketEntries.isInternal, false));

export interface TicketScope {
  membershipIds?: string[];
  ticketId?: string;
}

/** Closed, cancelled, or resolved too long ago to be reopened. */
function isFinished(now: Date): SQL | undefined {
  return or(
    inArray(tickets.state, FINAL_TICKET_STATES),
    lt(tickets.resolvedAt, subDays(now, REOPEN_WINDOW_DAYS)),
  );
}

/** Locks the finished tickets of erased residents that still have their description. */
export function lockRedactableTickets(
  { orm }: Transaction,
  { membershipIds, ticketId }: TicketScope,
  now: Date,
): Promise<Pick<TicketRow, 'id' | 'photoIds'>[]> {
  return orm
    .select({ id: tickets.id, photoIds: tickets.photoIds })
    .from(tickets)
    .innerJoin(memberships, eq(memberships.id, tickets.membershipId))
    .where(
      and(
        membershipIds && inArray(tickets.membershipId, membershipIds),
        ticketId ? eq(tickets.id, ticketId) : undefined,
        isNotNull(memberships.erasedAt),
        isFiledByResident,
        isFinished(now),
        ne(tickets.description, REDACTED_DESCRIPTION),
      ),
    )
    .orderBy(tickets.id)
    .for('no key update', { of: tickets });
}

export async function redactTickets({ orm }: Executor, ticketIds: string[]): Promise<void> {
  await orm
    .update(tickets)
    .set({ description: REDACTED_DESCRIPTION, photoIds: [] })
    .where(inArray(tickets.id, ticketIds));
}

/** Deletes what the person wrote on their own tickets, and returns the ids of all of those tickets. */
export async function deleteResidentComments(
  { orm }: Executor,
  { userId, membershipIds }: ErasedPerson,
): Promise<string[]> {
  const ownTickets = await orm
    .select({ id: tickets.id })
    .from(tickets)
    .where(and(inArray(tickets.membershipId, membershipIds), isFiledByResident));
  const ticketIds = ownTickets.map(({ id }) => id);
  await orm
    .delete(ticketEntries)
    .where(
      and(
        isPublicComment,
        eq(ticketEntries.authorId, userId),
        inArray(ticketEntries.ticketId, ticketIds),
      ),
    );
  const isTicketComment = and(eq(ticketEntries.ticketId, tickets.id), isPublicComment);
  await orm
    .update(tickets)
    .set({ commentCount: orm.$count(ticketEntries, isTicketComment), hasNewComment: false })
    .where(inArray(tickets.id, ticketIds));
  return ticketIds;
}
