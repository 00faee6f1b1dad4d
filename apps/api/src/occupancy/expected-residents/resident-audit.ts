import type { AuditEntry } from '#identity/audit-events/audit.service';

/** Names a listed person, or the person in a request, so that their erasure finds the record. */
export function toAuditSubject({
  id,
  displayName,
}: {
  id: string;
  displayName: string;
}): Required<Pick<AuditEntry, 'subject' | 'personIds'>> {
  return { subject: { id, name: displayName }, personIds: [id] };
}
