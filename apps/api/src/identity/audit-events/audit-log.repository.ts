import type {
  AuditEvent,
  AuditLogFilter,
  AuditLogOptions,
  AuditLogQuery,
} from '@foyer/contracts/audit-events';
import { instantSchema } from '@foyer/contracts/common';
import { and, desc, eq, getTableColumns, gte, isNotNull, lt, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import * as z from 'zod';
import type { Executor } from '#platform/database/database';
import { countLogRows, decodeCursor } from '#platform/database/pagination';
import { memberships } from '../memberships/memberships.tables';
import { units } from '../units/units.tables';
import { type AuditEventRow, auditEvents } from './audit-events.tables';

const sortKeySchema = z.tuple([instantSchema, z.int()]);

function isBeforeCursor(cursor: string): SQL {
  const [at, sequenceNumber] = decodeCursor(cursor, sortKeySchema);
  return sql`(${auditEvents.at}, ${auditEvents.sequenceNumber}) < (${at}, ${sequenceNumber})`;
}

function matchesFilter(
  communityId: string,
  { actorId, action, search, from, to }: AuditLogFilter,
): SQL | undefined {
  return and(
    eq(auditEvents.communityId, communityId),
    actorId ? eq(auditEvents.actorId, actorId) : undefined,
    action ? eq(auditEvents.action, action) : undefined,
    search ? sql`strpos(lower(${auditEvents.subjectName}), lower(${search})) > 0` : undefined,
    from ? gte(auditEvents.at, new Date(from)) : undefined,
    to ? lt(auditEvents.at, new Date(to)) : undefined,
  );
}

export function selectEventPage(
  { orm }: Executor,
  communityId: string,
  { cursor, limit, ...filter }: AuditLogQuery,
): Promise<(AuditEventRow & Pick<AuditEvent, 'actorMembershipId' | 'subjectKind'>)[]> {
  const actors = alias(memberships, 'actors');
  const latestActorMembership = orm
    .select({ id: actors.id })
    .from(actors)
    .where(and(eq(actors.userId, auditEvents.actorId), eq(actors.communityId, communityId)))
    .orderBy(desc(actors.createdAt))
    .limit(1);
  return orm
    .select({
      ...getTableColumns(auditEvents),
      actorMembershipId: sql<string | null>`${latestActorMembership}`,
      subjectKind: sql<
        AuditEvent['subjectKind']
      >`case when ${isNotNull(memberships.id)} then 'member'
        when ${isNotNull(units.id)} then 'unit' end`,
    })
    .from(auditEvents)
    .leftJoin(memberships, eq(memberships.id, auditEvents.subjectId))
    .leftJoin(units, eq(units.id, auditEvents.subjectId))
    .where(and(matchesFilter(communityId, filter), cursor ? isBeforeCursor(cursor) : undefined))
    .orderBy(desc(auditEvents.at), desc(auditEvents.sequenceNumber))
    .limit(limit + 1);
}

export function countEvents(
  executor: Executor,
  communityId: string,
  filter: AuditLogFilter,
): Promise<number> {
  return countLogRows(executor, auditEvents, matchesFilter(communityId, filter));
}

/** Each actor once, with the name in their latest event. */
export function selectActors(
  { orm }: Executor,
  communityId: string,
): Promise<AuditLogOptions['actors']> {
  const { actorKind, actorId, actorName } = auditEvents;
  return orm
    .selectDistinctOn([actorId], { actorKind, actorId, actorName })
    .from(auditEvents)
    .where(eq(auditEvents.communityId, communityId))
    .orderBy(actorId, desc(auditEvents.at));
}

export async function selectActions({ orm }: Executor, communityId: string): Promise<string[]> {
  const rows = await orm
    .selectDistinct({ action: auditEvents.action })
    .from(auditEvents)
    .where(eq(auditEvents.communityId, communityId))
    .orderBy(auditEvents.action);
  return rows.map((row) => row.action);
}
