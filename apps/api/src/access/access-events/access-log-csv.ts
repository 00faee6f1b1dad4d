import type { AccessLogEntry } from '@foyer/contracts/access-events';
import {
  ACCESS_RESULT_LABELS,
  describeAccessMethod,
  describeAccessOutcome,
  describeRelayStatus,
  getEntryPersonName,
} from '@foyer/contracts/access-log-text';
import { formatTimestamp } from '@foyer/contracts/local-time';
import { escapeUserText } from '#platform/csv/csv-export';
import type { ExportRow } from './access-log.repository';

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

export function toCsvRow(entry: ExportRow | AccessLogEntry, timeZone: string): string[] {
  return [
    formatTimestamp(entry.at, timeZone),
    escapeUserText(entry.doorName),
    escapeUserText(getEntryPersonName(entry)),
    escapeUserText(entry.unitBuilding),
    escapeUserText(entry.unitLabel),
    describeAccessMethod(entry),
    ACCESS_RESULT_LABELS[entry.result],
    describeRelayStatus(entry),
    describeAccessOutcome(entry) ?? '',
  ];
}
