import type { AuditEvent } from '@foyer/contracts/audit-events';
import {
  type AuditChange,
  formatAuditActor,
  formatIdentifier,
  listAuditChanges,
} from '@foyer/contracts/audit-text';
import { formatTimestamp } from '@foyer/contracts/local-time';
import { escapeUserText } from '#platform/csv/csv-export';

export const CSV_COLUMN_NAMES = ['Time', 'Who', 'Action', 'Subject', 'Before', 'After'];

function formatValues(changes: AuditChange[], side: 'before' | 'after'): string {
  return changes
    .filter((change) => change[side] !== undefined)
    .map((change) => `${change.label}: ${change[side]}`)
    .join('\n');
}

export function toCsvRow(event: AuditEvent, timeZone: string): string[] {
  const changes = listAuditChanges(event, (instant) => formatTimestamp(instant, timeZone));
  return [
    formatTimestamp(event.at, timeZone),
    escapeUserText(formatAuditActor(event)),
    formatIdentifier(event.action),
    escapeUserText(event.subjectName),
    escapeUserText(formatValues(changes, 'before')),
    escapeUserText(formatValues(changes, 'after')),
  ];
}
