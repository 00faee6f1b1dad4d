import type { AuditEvent } from '@foyer/contracts/audit-events';
import { getDeviceHref, getPassHref, getPersonHref, getUnitHref } from '../portal/portal-hrefs';

/** Returns null for a subject that has no page. */
export function getSubjectHref({
  action,
  subjectId,
  subjectKind,
  subjectName,
}: AuditEvent): string | null {
  if (!subjectId || !subjectName) return null;
  if (subjectKind === 'member') return getPersonHref(subjectId);
  if (subjectKind === 'unit') return getUnitHref(subjectId);
  switch (action.split('.')[0]) {
    case 'controller':
    case 'door':
    case 'kiosk':
      return getDeviceHref(subjectId);
    case 'pass':
      return getPassHref(subjectId);
    case 'ticket':
      return `/manage/tickets?ticket=${subjectId}`;
    default:
      return null;
  }
}
