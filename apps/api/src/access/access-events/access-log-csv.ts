import type { AccessLogEntry } from '@foyer/contracts/access-events';
import {
  ACCESS_RESULT_LABELS,
  describeAccessMethod,
  describeAccessOutcome,
  RELAY_STATUS_LABELS,
} from '@foyer/contracts/access-log-text';
import { formatTimestamp } from '@foyer/contracts/local-time';
import Papa from 'papaparse';

const LINE_BREAK = '\r\n';

const COLUMN_NAMES = [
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

/** Text that a spreadsheet would evaluate or convert, even in quotes. */
const CONVERTIBLE_TEXT_PATTERNS = [
  // Formulas, numbers, times and numeric dates: =A1, 007, 1E3, 4 A, 3-12.
  /^\P{L}/u,
  /^(true|false)$/i,
  /^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\W*\d/i,
];

/** Excel decodes a file as UTF-8 only if it starts with a byte order mark. */
export const CSV_HEADER = `${Papa.BYTE_ORDER_MARK}${formatCsvLines([COLUMN_NAMES])}`;

function formatCsvLines(rows: string[][]): string {
  return Papa.unparse(rows, { quotes: true, newline: LINE_BREAK }) + LINE_BREAK;
}

function escapeUserText(text: string | null): string {
  if (!text) return '';
  return CONVERTIBLE_TEXT_PATTERNS.some((pattern) => pattern.test(text)) ? `'${text}` : text;
}

export function formatCsvRows(entries: AccessLogEntry[], timeZone: string): string {
  return formatCsvLines(
    entries.map((entry) => [
      formatTimestamp(entry.at, timeZone),
      escapeUserText(entry.doorName),
      escapeUserText(entry.userName ?? entry.holderName),
      escapeUserText(entry.unitBuilding),
      escapeUserText(entry.unitLabel),
      describeAccessMethod(entry),
      ACCESS_RESULT_LABELS[entry.result],
      RELAY_STATUS_LABELS[entry.relayStatus],
      describeAccessOutcome(entry) ?? '',
    ]),
  );
}
