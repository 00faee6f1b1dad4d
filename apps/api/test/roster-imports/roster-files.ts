import writeXlsxFile from 'write-excel-file/node';
import { parseRoster } from '../../src/roster-imports/parsing/parse-roster';

export const createCsv = (lines) => Buffer.from(lines.join('\n'));

export function createWorkbook(rowsBySheetName) {
  const createCell = (value) => (value instanceof Date ? { value, format: 'mm/dd/yyyy' } : value);
  const sheets = Object.entries(rowsBySheetName).map(([sheet, rows]) => ({
    sheet,
    data: rows.map((row) => row.map(createCell)),
  }));
  return writeXlsxFile(sheets).toBuffer();
}

export const parseBytes = (bytes, options = {}) =>
  parseRoster({ bytes, options, today: '2027-06-15', defaultCountry: 'US' });

export const parseLines = (lines, options) => parseBytes(createCsv(lines), options);

export const listUnits = ({ units }) => units.map((unit) => `${unit.building}/${unit.label}`);

export const listResidents = ({ residents }) =>
  residents.map((row) => `${row.building}/${row.unitLabel}/${row.displayName}`);

export const listSkippedRows = ({ skippedRows }) =>
  skippedRows.map((row) => [row.rowNumber, row.code]);
