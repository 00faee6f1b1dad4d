export const AUDIT_ACTOR_KINDS = ['member', 'api_key', 'operator'] as const;

/** Field names with their JSON values. */
export type AuditValues = Record<string, unknown>;
