import { AUDIT_ACTOR_KINDS, type AuditValues } from '@foyer/contracts/audit-events';
import { bigint, index, jsonb, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { INSTANT } from '#platform/database/columns';
import { communities } from '../communities/communities.tables';

export const auditActorKindEnum = pgEnum('audit_actor_kind', AUDIT_ACTOR_KINDS);

/** Append-only, except that personal details are erased. Names are as of the time of the event. */
export const auditEvents = pgTable(
  'audit_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders the events that have the same `at`. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    at: timestamp(INSTANT).notNull(),
    actorKind: auditActorKindEnum().notNull(),
    /** The id of the user or the API key. null for the operator. */
    actorId: uuid(),
    actorName: text().notNull(),
    action: text().notNull(),
    subjectId: uuid(),
    subjectName: text().notNull(),
    before: jsonb().$type<AuditValues>(),
    after: jsonb().$type<AuditValues>(),
    /** Whose details `subjectName`, `before` and `after` hold. See AuditEntry.personIds. */
    personIds: uuid().array().notNull(),
  },
  (table) => [
    index('audit_events_community_index').on(table.communityId, table.at, table.sequenceNumber),
    index('audit_events_action_index').on(table.communityId, table.action, table.at),
    index('audit_events_actor_index').on(table.actorId, table.at),
    index('audit_events_person_index').using('gin', table.personIds),
  ],
);

export type AuditEventRow = typeof auditEvents.$inferSelect;
