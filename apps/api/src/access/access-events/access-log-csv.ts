import type { AccessLogEntry } from '@foyer/contracts/access-events';
import {
  ACCESS_RESULT_LABELS,
  describeAccessMethod,
  describeAccessOutcome,
  describeRelayStatus,
} from '@foyer/contracts/access-log-text';
import { formatTimestamp } from '@foyer/contracts/local-time';
import { escapeUserText } from '#platform/csv/csv-export';

export const CSV_COLUMN_NAMES = [
  'Time',
  'Door',
  'Person',
  'Building',
  'Unit',
  'Method',
  'Result',
  'Door status',
  'Details',
];

export function toCsvRow(entry: AccessLogEntry, timeZone: string): string[] {
  return [
    formatTimestamp(entry.at, timeZone),
    escapeUserText(entry.doorName),
    escapeUserText(entry.userName ?? entry.holderName ?? (entry.method === 'key' ? 'Guest' : null)),
    escapeUserText(entry.unitBuilding),
    escapeUserText(entry.unitLabel),
    describeAccessMethod(entry),
    ACCESS_RESULT_LABELS[entry.result],
    describeRelayStatus(entry),
    describeAccessOutcome(entry) ?? '',
  ];
}
