import { hasPermission } from '@foyer/contracts/permissions';
import { type TicketTimelineEntry } from '@foyer/contracts/tickets';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { memberships } from '#identity/memberships/memberships.tables';
import { buildLatestMembershipId } from '#identity/memberships/name-on-record';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import type { MemberPrincipal } from '#platform/principals/principals';
import { type TicketEntryRow, ticketEntries, tickets } from './tickets.tables';

type TimelineEntryRow = TicketEntryRow &
  Pick<TicketTimelineEntry, 'authorMembershipId' | 'authorName'>;

/** The creator is named by the ticket's own membership, because a later one would undo an erasure. */
const authorMembershipId = sql`case when ${eq(ticketEntries.authorId, tickets.creatorId)}
  then ${tickets.membershipId}
  else ${buildLatestMembershipId(ticketEntries.authorId, tickets.communityId)} end`;

/** The entries that `member` may read, oldest first. */
export function selectTimelineEntries(
  { orm }: Executor,
  member: MemberPrincipal,
  ticketId: string,
): Promise<TimelineEntryRow[]> {
  const isReadable = hasPermission(member, 'tickets.work')
    ? undefined
    : eq(ticketEntries.isInternal, false);
  return orm
    .select({
      ...getTableColumns(ticketEntries),
      authorMembershipId: memberships.id,
      authorName: memberships.nameOnRecord,
    })
    .from(ticketEntries)
    .innerJoin(tickets, eq(tickets.id, ticketEntries.ticketId))
    .innerJoin(memberships, eq(memberships.id, authorMembershipId))
    .where(and(eq(ticketEntries.ticketId, ticketId), isReadable))
    .orderBy(ticketEntries.sequenceNumber);
}

export async function insertEntry(
  { orm }: Executor,
  row: typeof ticketEntries.$inferInsert,
): Promise<TicketEntryRow> {
  return getOnlyRow(await orm.insert(ticketEntries).values(row).returning());
}

export async function findEntryByRequestId(
  { orm }: Executor,
  ticketId: string,
  requestId: string,
): Promise<TicketEntryRow | undefined> {
  const [row] = await orm
    .select()
    .from(ticketEntries)
    .where(and(eq(ticketEntries.ticketId, ticketId), eq(ticketEntries.requestId, requestId)));
  return row;
}

export function countInternalComments({ orm }: Executor, ticketId: string): Promise<number> {
  return orm.$count(
    ticketEntries,
    and(eq(ticketEntries.ticketId, ticketId), eq(ticketEntries.isInternal, true)),
  );
}
