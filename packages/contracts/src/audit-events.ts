import * as z from 'zod';
import { createTextSchema, idSchema, instantSchema, pageQuerySchema } from './common';

export const AUDIT_ACTOR_KINDS = ['member', 'api_key', 'operator'] as const;
export const MAX_AUDIT_SEARCH_LENGTH = 100;

/** Field names with their JSON values. */
const auditValuesSchema = z.record(z.string(), z.unknown());
export type AuditValues = z.infer<typeof auditValuesSchema>;

export const auditEventSchema = z
  .object({
    id: idSchema,
    at: instantSchema,
    actorKind: z.enum(AUDIT_ACTOR_KINDS),
    actorId: idSchema.nullable().describe('The user or the API key. null for the operator.'),
    actorMembershipId: idSchema.nullable(),
    actorName: z.string(),
    action: z.string().describe('The kind of subject and what happened to it: door.updated.'),
    subjectId: idSchema.nullable(),
    subjectKind: z.enum(['member', 'unit']).nullable().describe('null for any other subject.'),
    subjectName: z.string(),
    before: auditValuesSchema.nullable(),
    after: auditValuesSchema.nullable(),
  })
  .meta({ id: 'AuditEvent' });
export type AuditEvent = z.infer<typeof auditEventSchema>;

/** The range includes `from` and excludes `to`. */
export const auditLogFilterSchema = z.object({
  actorId: idSchema.optional(),
  action: createTextSchema(100).optional(),
  search: createTextSchema(MAX_AUDIT_SEARCH_LENGTH).optional().describe('Part of subjectName.'),
  from: instantSchema.optional(),
  to: instantSchema.optional(),
});
export type AuditLogFilter = z.infer<typeof auditLogFilterSchema>;

export const auditLogQuerySchema = pageQuerySchema.extend(auditLogFilterSchema.shape);
export type AuditLogQuery = z.infer<typeof auditLogQuerySchema>;

export const auditLogOptionsSchema = z
  .object({
    actors: z.array(auditEventSchema.pick({ actorKind: true, actorId: true, actorName: true })),
    actions: z.array(z.string()),
  })
  .meta({ id: 'AuditLogOptions' });
export type AuditLogOptions = z.infer<typeof auditLogOptionsSchema>;
