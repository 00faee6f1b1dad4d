import { hasPermission } from '@foyer/contracts/permissions';
import type { TicketState } from '@foyer/contracts/ticket-states';
import type { Ticket, TicketCountsQuery, TicketListQuery } from '@foyer/contracts/tickets';
import { and, count, desc, eq, getTableColumns, or, type SQL, sql } from 'drizzle-orm';
import {
  isCommunityMember,
  isGrantedPermission,
  memberships,
} from '#identity/memberships/memberships.tables';
import { buildUnitNameField } from '#identity/units/units.repository';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { buildCursorCondition } from '#platform/database/pagination';
import type { MemberPrincipal } from '#platform/principals/principals';
import { type TicketRow, tickets } from './tickets.tables';

export interface TicketWithUnit extends TicketRow {
  unit: Ticket['unit'];
}

const TICKET_WITH_UNIT_COLUMNS = {
  ...getTableColumns(tickets),
  unit: buildUnitNameField(tickets.unitId),
};

export function isVisibleTicket(member: MemberPrincipal): SQL {
  return hasPermission(member, 'tickets.work')
    ? eq(tickets.communityId, member.communityId)
    : eq(tickets.membershipId, member.membershipId);
}

export function selectTicketPage(
  { orm }: Executor,
  member: MemberPrincipal,
  { scope, state, category, cursor, limit }: TicketListQuery,
): Promise<TicketWithUnit[]> {
  return orm
    .select(TICKET_WITH_UNIT_COLUMNS)
    .from(tickets)
    .where(
      and(
        scope === 'own' ? eq(tickets.membershipId, member.membershipId) : isVisibleTicket(member),
        state && eq(tickets.state, state),
        category && eq(tickets.category, category),
        buildCursorCondition(cursor, tickets.createdAt, tickets.id),
      ),
    )
    .orderBy(desc(tickets.createdAt), desc(tickets.id))
    .limit(limit + 1);
}

export function selectStateCounts(
  { orm }: Executor,
  communityId: string,
  { category }: TicketCountsQuery,
): Promise<{ state: TicketState; ticketCount: number }[]> {
  return orm
    .select({ state: tickets.state, ticketCount: count() })
    .from(tickets)
    .where(and(eq(tickets.communityId, communityId), category && eq(tickets.category, category)))
    .groupBy(tickets.state);
}

export async function findVisibleTicket(
  { orm }: Executor,
  member: MemberPrincipal,
  ticketId: string,
): Promise<(TicketWithUnit & { creatorName: string }) | undefined> {
  const [row] = await orm
    .select({ ...TICKET_WITH_UNIT_COLUMNS, creatorName: memberships.nameOnRecord })
    .from(tickets)
    .innerJoin(memberships, eq(memberships.id, tickets.membershipId))
    .where(and(eq(tickets.id, ticketId), isVisibleTicket(member)));
  return row;
}

export async function selectTicketByRequestId(
  { orm }: Executor,
  { membershipId, requestId }: Pick<TicketRow, 'membershipId' | 'requestId'>,
): Promise<TicketWithUnit> {
  const rows = await orm
    .select(TICKET_WITH_UNIT_COLUMNS)
    .from(tickets)
    .where(and(eq(tickets.membershipId, membershipId), eq(tickets.requestId, requestId)));
  return getOnlyRow(rows);
}

/** The members who work on tickets, and the creator unless they have moved out. */
export async function selectViewerUserIds({ orm }: Executor, ticket: TicketRow): Promise<string[]> {
  const rows = await orm
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        isCommunityMember(ticket.communityId),
        or(eq(memberships.id, ticket.membershipId), isGrantedPermission('tickets.work')),
      ),
    );
  return rows.map((row) => row.userId);
}

/** Returns undefined when the membership has a ticket with the same requestId. */
export async function insertTicket(
  { orm }: Executor,
  row: TicketRow,
): Promise<TicketWithUnit | undefined> {
  const [ticket] = await orm
    .insert(tickets)
    .values(row)
    .onConflictDoNothing()
    .returning(TICKET_WITH_UNIT_COLUMNS);
  return ticket;
}

/** Returns undefined when the stored state is no longer `ticket.state`. */
export async function updateTicketState(
  { orm }: Executor,
  ticket: TicketRow,
  changes: Pick<TicketRow, 'state' | 'updatedAt' | 'resolvedAt'>,
): Promise<TicketWithUnit | undefined> {
  const [row] = await orm
    .update(tickets)
    .set(changes)
    .where(and(eq(tickets.id, ticket.id), eq(tickets.state, ticket.state)))
    .returning(TICKET_WITH_UNIT_COLUMNS);
  return row;
}

/** Returns undefined unless `member` may see the ticket. */
export async function incrementCommentCount(
  { orm }: Executor,
  member: MemberPrincipal,
  ticketId: string,
  now: Date,
): Promise<TicketWithUnit | undefined> {
  const [row] = await orm
    .update(tickets)
    .set({ commentCount: sql`${tickets.commentCount} + 1`, updatedAt: now })
    .where(and(eq(tickets.id, ticketId), isVisibleTicket(member)))
    .returning(TICKET_WITH_UNIT_COLUMNS);
  return row;
}
