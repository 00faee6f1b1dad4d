import type { AuditLogOptions, AuditLogQuery } from '@foyer/contracts/audit-events';
import { instantSchema } from '@foyer/contracts/common';
import { and, desc, eq, gte, lt, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Executor } from '#platform/database/database';
import { decodeCursor } from '#platform/database/pagination';
import { type AuditEventRow, auditEvents } from './audit-events.tables';

const sortKeySchema = z.tuple([instantSchema, z.int()]);

function isBeforeCursor(cursor: string): SQL {
  const [at, sequenceNumber] = decodeCursor(cursor, sortKeySchema);
  return sql`(${auditEvents.at}, ${auditEvents.sequenceNumber}) < (${at}, ${sequenceNumber})`;
}

export function selectEventPage(
  { orm }: Executor,
  communityId: string,
  { actorId, action, search, from, to, cursor, limit }: AuditLogQuery,
): Promise<AuditEventRow[]> {
  return orm
    .select()
    .from(auditEvents)
    .where(
      and(
        eq(auditEvents.communityId, communityId),
        actorId ? eq(auditEvents.actorId, actorId) : undefined,
        action ? eq(auditEvents.action, action) : undefined,
        search ? sql`strpos(lower(${auditEvents.subjectName}), lower(${search})) > 0` : undefined,
        from ? gte(auditEvents.at, new Date(from)) : undefined,
        to ? lt(auditEvents.at, new Date(to)) : undefined,
        cursor ? isBeforeCursor(cursor) : undefined,
      ),
    )
    .orderBy(desc(auditEvents.at), desc(auditEvents.sequenceNumber))
    .limit(limit + 1);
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
