import { idSchema, instantSchema } from '@foyer/contracts/common';
import { OPEN_TICKET_STATES, type TicketState } from '@foyer/contracts/ticket-states';
import {
  type TicketFilter,
  type TicketListQuery,
  ticketPrioritySchema,
} from '@foyer/contracts/tickets';
import { and, asc, count, desc, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import { matchesAllPatterns, parseSearch } from '#identity/memberships/household-search';
import { memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import type { Executor } from '#platform/database/database';
import { decodeCursor } from '#platform/database/pagination';
import type { MemberPrincipal } from '#platform/principals/principals';
import {
  isCreatorMembership,
  isOwnRequest,
  isVisibleTicket,
  TICKET_VIEW_COLUMNS,
  type TicketViewRow,
} from './tickets.repository';
import { tickets } from './tickets.tables';

const sortKeySchema = z.tuple([ticketPrioritySchema, instantSchema, idSchema]);

const ORDER_BY_SORT = {
  newest: [desc(tickets.createdAt), desc(tickets.id)],
  oldest: [asc(tickets.createdAt), asc(tickets.id)],
  priority: [asc(tickets.priority), asc(tickets.createdAt), asc(tickets.id)],
};

const ticketSearchText = sql`concat_ws(' ', ${tickets.searchText},
  (select ${units.searchText} from ${units} where ${eq(units.id, tickets.unitId)}),
  (select ${memberships.searchText} from ${memberships} where ${isCreatorMembership}))`;

function buildAssigneeCondition(member: MemberPrincipal, assignee: string): SQL {
  if (assignee === 'none') return isNull(tickets.assigneeId);
  return eq(tickets.assigneeId, assignee === 'me' ? member.userId : assignee);
}

function buildFilterCondition(
  member: MemberPrincipal,
  { scope, state, category, priority, assignee, search = '' }: TicketFilter,
): SQL | undefined {
  const patterns = parseSearch(search);
  return and(
    scope === 'own' ? isOwnRequest(member) : isVisibleTicket(member),
    state && inArray(tickets.state, state === 'open' ? OPEN_TICKET_STATES : [state]),
    category && eq(tickets.category, category),
    priority && eq(tickets.priority, priority),
    assignee ? buildAssigneeCondition(member, assignee) : undefined,
    patterns && matchesAllPatterns(ticketSearchText, patterns.wordPatterns),
  );
}

function buildSortCursorCondition({ cursor, sort }: TicketListQuery): SQL | undefined {
  if (!cursor) return undefined;
  const [priority, createdAt, id] = decodeCursor(cursor, sortKeySchema);
  const timeKey = sql`${tickets.createdAt}, ${tickets.id}`;
  if (sort === 'priority') {
    return sql`(${tickets.priority}, ${timeKey}) > (${priority}, ${createdAt}, ${id})`;
  }
  return sort === 'oldest'
    ? sql`(${timeKey}) > (${createdAt}, ${id})`
    : sql`(${timeKey}) < (${createdAt}, ${id})`;
}

/** The cursor holds [priority, createdAt, id] for every sort. */
export function selectTicketPage(
  { orm }: Executor,
  member: MemberPrincipal,
  query: TicketListQuery,
): Promise<TicketViewRow[]> {
  return orm
    .select(TICKET_VIEW_COLUMNS)
    .from(tickets)
    .where(and(buildFilterCondition(member, query), buildSortCursorCondition(query)))
    .orderBy(...ORDER_BY_SORT[query.sort ?? 'newest'])
    .limit(query.limit + 1);
}

export function selectStateCounts(
  { orm }: Executor,
  member: MemberPrincipal,
  filter: TicketFilter,
): Promise<{ state: TicketState; ticketCount: number }[]> {
  return orm
    .select({ state: tickets.state, ticketCount: count() })
    .from(tickets)
    .where(buildFilterCondition(member, filter))
    .groupBy(tickets.state);
}

export function countTickets(
  { orm }: Executor,
  member: MemberPrincipal,
  filter: TicketFilter,
): Promise<number> {
  return orm.$count(tickets, buildFilterCondition(member, filter));
}
