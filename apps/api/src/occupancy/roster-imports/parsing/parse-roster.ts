import {
  formatRowLocation,
  MAX_ROSTER_ROWS,
  type RosterColumn,
  type RosterEncoding,
  type RosterOptions,
  type RosterPreview,
  type RosterQuestion,
  type RosterWarning,
  type SkippedRow,
} from '@foyer/contracts/roster-imports';
import type { CountryCode } from 'libphonenumber-js';
import { assignUnits, findAmbiguousLabels } from './assign-units';
import { isUnitField } from './column-titles';
import { createDateLookup } from './parse-dates';
import { readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';
import {
  type ParsedResident,
  type ParsedUnit,
  RosterBuilder,
  type SkippedPerson,
} from './roster-builder';
import { createContentLimitError, createUnreadableError } from './roster-file-error';
import { MAX_SHEET_ROWS, type Sheet } from './sheet';
import { type ScannedSheet, SheetScanner } from './sheet-scanner';

const ZIP_SIGNATURE = 'PK\x03\x04';

export interface ParseRequest {
  bytes: Uint8Array;
  options: RosterOptions;
  /** YYYY-MM-DD in the community's time zone. */
  today: string;
  defaultCountry: CountryCode;
}

/** What a file says, before it is compared with the community. */
export interface ParsedRoster
  extends Pick<
    RosterPreview,
    'columns' | 'skippedRows' | 'warnings' | 'hasAmbiguousDate' | 'questions'
  > {
  units: ParsedUnit[];
  residents: ParsedResident[];
  skippedPeople: SkippedPerson[];
}

async function readSheets(bytes: Buffer, encoding?: RosterEncoding): Promise<Sheet[]> {
  const isWorkbook = bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
  const allSheets = isWorkbook ? await readXlsx(bytes) : [readCsv(bytes, encoding)];
  const sheets = allSheets.filter((sheet) => sheet.rows.length > 0);
  const rowCount = sheets.reduce((count, sheet) => count + sheet.rows.length, 0);
  if (rowCount > MAX_SHEET_ROWS) throw createContentLimitError();
  return sheets.map(({ name, rows }) => ({ name: sheets.length > 1 ? name : '', rows }));
}

function listDistinctColumns(sheets: ScannedSheet[]): RosterColumn[] {
  const columnByTitle = new Map<string, RosterColumn>();
  for (const column of sheets.flatMap((sheet) => sheet.columns)) {
    if (!columnByTitle.get(column.title)?.example) columnByTitle.set(column.title, column);
  }
  return [...columnByTitle.values()];
}

/** A report repeats its header, and each repetition has the same columns to check. */
function listDistinctWarnings(sheets: ScannedSheet[]): RosterWarning[] {
  const warningByTitle = new Map<string, RosterWarning>();
  for (const warning of sheets.flatMap((sheet) => sheet.warnings)) {
    if (!warningByTitle.has(warning.summary)) warningByTitle.set(warning.summary, warning);
  }
  return [...warningByTitle.values()];
}

function listQuestions(columns: RosterColumn[], skippedRows: SkippedRow[]): RosterQuestion[] {
  if (!columns.some(({ field }) => isUnitField(field))) {
    const reason = 'No column is titled Unit or Apartment. Choose the one with the unit numbers.';
    return [{ code: 'unit_column_required', reason }];
  }
  const row = skippedRows.find(({ code }) => code === 'ambiguous_date');
  if (!row) return [];
  const reason = `${formatRowLocation(row)}: ${row.reason}. Choose how this file writes dates.`;
  return [{ code: 'date_order_required', reason }];
}

/** Throws a RosterFileError for a file that is unreadable, empty or over a limit. */
export async function parseRoster(request: ParseRequest): Promise<ParsedRoster> {
  const { bytes, options, today, defaultCountry } = request;
  const sheets = (await readSheets(Buffer.from(bytes), options.encoding)).map((sheet) =>
    new SheetScanner(sheet, options.columns).scanSheet(),
  );
  const columns = listDistinctColumns(sheets);
  const rows = assignUnits(sheets, options.defaultBuilding);
  if (new Set(rows.map((row) => row.location)).size > MAX_ROSTER_ROWS)
    throw createContentLimitError();
  if (rows.length === 0 && !columns.some((column) => column.example)) {
    throw createUnreadableError(
      'This file lists no units. It needs a column titled Unit, and a row for each resident.',
    );
  }

  const dateCells = rows.flatMap(({ values }) =>
    [values.moveIn ?? [], values.moveOut ?? []].flat(),
  );
  const rules = {
    today,
    getDays: createDateLookup(dateCells, options.dateOrder),
    includesApplicants: options.includesApplicants ?? false,
  };
  const builder = new RosterBuilder(rules, defaultCountry, findAmbiguousLabels(rows));
  for (const row of rows) builder.addRow(row);

  return {
    columns,
    units: [...builder.unitByKey.values()],
    residents: [...builder.residentByKey.values()],
    skippedRows: [...builder.skippedRows, ...sheets.flatMap((sheet) => sheet.layoutRows)],
    skippedPeople: builder.skippedPeople,
    warnings: [...listDistinctWarnings(sheets), ...builder.warnings],
    hasAmbiguousDate:
      builder.hasAmbiguousMoveOut ||
      builder.skippedRows.some(({ code }) => code === 'ambiguous_date'),
    questions: listQuestions(columns, builder.skippedRows),
  };
}
