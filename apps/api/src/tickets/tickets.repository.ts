import type { TicketState } from '@foyer/contracts/ticket-states';
import type {
  Ticket,
  TicketCategory,
  TicketListQuery,
  TicketTimelineEntry,
} from '@foyer/contracts/tickets';
import { and, type Column, count, desc, eq, getTableColumns, or, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { getOnlyRow } from '../database/get-only-row';
import { getCursorParameters, isBeforeCursor } from '../database/pagination';
import { createRowPlaceholders, createValuePlaceholder } from '../database/placeholders';
import { prepareQuery } from '../database/prepare-query';
import { isCurrentMembership, memberships } from '../memberships/memberships.tables';
import type { MemberPrincipal } from '../principals/principals';
import { units } from '../units/units.tables';
import { users } from '../users/users.tables';
import { buildEntriesField } from './ticket-entries.repository';
import { type TicketRow, tickets } from './tickets.tables';

type Orm = Executor['orm'];

export interface TicketWithUnit extends TicketRow {
  unit: Ticket['unit'];
}

export interface ChangedTicket extends TicketWithUnit {
  /** The current managers, and the creator unless they have moved out. */
  viewerUserIds: string[];
}

interface TicketWithEntries extends TicketWithUnit {
  creatorName: string;
  entries: TicketTimelineEntry[];
}

interface TicketPageQuery {
  execute(parameters: Record<string, unknown>): Promise<TicketWithUnit[]>;
}

const ticketColumns = getTableColumns(tickets);

/** Takes `ticketId` and the fields of a MemberPrincipal as parameters. */
const isVisibleTicket = and(
  eq(tickets.id, sql.placeholder('ticketId')),
  eq(tickets.communityId, sql.placeholder('communityId')),
  sql`(${sql.placeholder('role')} = 'manager' or ${tickets.membershipId} = ${sql.placeholder('membershipId')})`,
);

/** A null parameter matches every row. */
function matchesOptionalFilter(column: Column, parameterName: string): SQL {
  return sql`(${column} = ${sql.placeholder(parameterName)}) is not false`;
}

function buildUnitField(orm: Orm): SQL<Ticket['unit']> {
  const unit = sql`json_build_object('label', ${units.label}, 'building', ${units.building})`;
  return sql`${orm.select({ unit }).from(units).where(eq(units.id, tickets.unitId))}`;
}

/** A write returns the recipients of its socket event, which saves a statement. */
function buildChangedTicketFields(
  orm: Orm,
): typeof ticketColumns & { unit: SQL<Ticket['unit']>; viewerUserIds: SQL<string[]> } {
  const isManager = and(
    eq(memberships.communityId, tickets.communityId),
    sql`${memberships.role} = 'manager'`,
  );
  const viewers = orm
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(or(isManager, eq(memberships.id, tickets.membershipId)), isCurrentMembership));
  return { ...ticketColumns, unit: buildUnitField(orm), viewerUserIds: sql`array${viewers}` };
}

function preparePageQuery(
  name: string,
  ...conditions: SQL[]
): (executor: Executor) => TicketPageQuery {
  return prepareQuery(name, (orm) =>
    orm
      .select({ ...ticketColumns, unit: buildUnitField(orm) })
      .from(tickets)
      .where(
        and(
          ...conditions,
          matchesOptionalFilter(tickets.category, 'category'),
          isBeforeCursor(tickets.createdAt, tickets.id),
        ),
      )
      .orderBy(desc(tickets.createdAt), desc(tickets.id))
      .limit(sql.placeholder('rowLimit')),
  );
}

const isInCommunity = eq(tickets.communityId, sql.placeholder('communityId'));
const communityPageQuery = preparePageQuery('community_ticket_page', isInCommunity);
const statePageQuery = preparePageQuery(
  'state_ticket_page',
  isInCommunity,
  eq(tickets.state, sql.placeholder('state')),
);
const ownPageQuery = preparePageQuery(
  'own_ticket_page',
  eq(tickets.membershipId, sql.placeholder('membershipId')),
  matchesOptionalFilter(tickets.state, 'state'),
);

export function selectTicketPage(
  executor: Executor,
  { communityId, membershipId, role }: MemberPrincipal,
  query: TicketListQuery,
): Promise<TicketWithUnit[]> {
  const { scope, state = null, category = null } = query;
  const parameters = { communityId, membershipId, state, category, ...getCursorParameters(query) };
  if (role !== 'manager' || scope === 'own') return ownPageQuery(executor).execute(parameters);
  return (state ? statePageQuery : communityPageQuery)(executor).execute(parameters);
}

const stateCountsQuery = prepareQuery('ticket_state_counts', (orm) =>
  orm
    .select({ state: tickets.state, ticketCount: count() })
    .from(tickets)
    .where(and(isInCommunity, matchesOptionalFilter(tickets.category, 'category')))
    .groupBy(tickets.state),
);

export function selectStateCounts(
  executor: Executor,
  communityId: string,
  category: TicketCategory | null,
): Promise<{ state: TicketState; ticketCount: number }[]> {
  return stateCountsQuery(executor).execute({ communityId, category });
}

const visibleTicketQuery = prepareQuery('visible_ticket', (orm) =>
  orm.select().from(tickets).where(isVisibleTicket),
);

export async function findVisibleTicket(
  executor: Executor,
  member: MemberPrincipal,
  ticketId: string,
): Promise<TicketRow | undefined> {
  const [row] = await visibleTicketQuery(executor).execute({ ...member, ticketId });
  return row;
}

const ticketDetailQuery = prepareQuery('ticket_detail', (orm) =>
  orm
    .select({
      ...ticketColumns,
      unit: buildUnitField(orm),
      creatorName: users.displayName,
      entries: buildEntriesField(orm),
    })
    .from(tickets)
    .innerJoin(users, eq(users.id, tickets.creatorId))
    .where(isVisibleTicket),
);

export async function findVisibleTicketWithEntries(
  executor: Executor,
  member: MemberPrincipal,
  ticketId: string,
): Promise<TicketWithEntries | undefined> {
  const [row] = await ticketDetailQuery(executor).execute({ ...member, ticketId });
  return row;
}

export async function selectTicketByRequestId(
  { orm }: Executor,
  { membershipId, requestId }: Pick<TicketRow, 'membershipId' | 'requestId'>,
): Promise<TicketWithUnit> {
  return getOnlyRow(
    await orm
      .select({ ...ticketColumns, unit: buildUnitField(orm) })
      .from(tickets)
      .where(and(eq(tickets.membershipId, membershipId), eq(tickets.requestId, requestId))),
  );
}

const insertTicketQuery = prepareQuery('insert_ticket', (orm) =>
  orm
    .insert(tickets)
    .values(createRowPlaceholders(tickets))
    .onConflictDoNothing()
    .returning(buildChangedTicketFields(orm)),
);

/** Returns undefined when the membership has a ticket with the same requestId. */
export async function insertTicket(
  executor: Executor,
  row: TicketRow,
): Promise<ChangedTicket | undefined> {
  const [ticket] = await insertTicketQuery(executor).execute(row);
  return ticket;
}

const updateStateQuery = prepareQuery('update_ticket_state', (orm) =>
  orm
    .update(tickets)
    .set({
      state: createValuePlaceholder('state'),
      updatedAt: createValuePlaceholder('updatedAt'),
      resolvedAt: createValuePlaceholder('resolvedAt'),
    })
    .where(
      and(eq(tickets.id, sql.placeholder('id')), eq(tickets.state, sql.placeholder('fromState'))),
    )
    .returning(buildChangedTicketFields(orm)),
);

/** Returns undefined when the stored state is no longer `ticket.state`. */
export async function updateTicketState(
  executor: Executor,
  ticket: TicketRow,
  changes: Pick<TicketRow, 'state' | 'updatedAt' | 'resolvedAt'>,
): Promise<ChangedTicket | undefined> {
  const parameters = { ...changes, id: ticket.id, fromState: ticket.state };
  const [row] = await updateStateQuery(executor).execute(parameters);
  return row;
}

const incrementCommentCountQuery = prepareQuery('increment_ticket_comment_count', (orm) =>
  orm
    .update(tickets)
    .set({
      commentCount: sql`${tickets.commentCount} + 1`,
      updatedAt: createValuePlaceholder('now'),
    })
    .where(isVisibleTicket)
    .returning(buildChangedTicketFields(orm)),
);

/** Returns undefined unless `member` may see the ticket. */
export async function incrementCommentCount(
  executor: Executor,
  member: MemberPrincipal,
  ticketId: string,
  now: Date,
): Promise<ChangedTicket | undefined> {
  const [row] = await incrementCommentCountQuery(executor).execute({ ...member, ticketId, now });
  return row;
}
