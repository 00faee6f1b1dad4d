import { deflateRawSync } from 'node:zlib';
import writeXlsxFile from 'write-excel-file/node';
import { parseRoster } from '#occupancy/roster-imports/parsing/parse-roster';

const createCsv = (lines) => Buffer.from(lines.join('\n'));

export function createWorkbook(rowsBySheetName) {
  const createCell = (value) => (value instanceof Date ? { value, format: 'mm/dd/yyyy' } : value);
  const sheets = Object.entries(rowsBySheetName).map(([sheet, rows]) => ({
    sheet,
    data: rows.map((row) => row.map(createCell)),
  }));
  return writeXlsxFile(sheets).toBuffer();
}

/** A ZIP local file header followed by the deflated content. */
export function createZipEntry(path, content, declaredSize = content.length) {
  const compressedContent = deflateRawSync(content, { level: 1 });
  const header = Buffer.alloc(30);
  header.write('PK\x03\x04');
  header.writeUInt16LE(8, 8);
  header.writeUInt32LE(compressedContent.length, 18);
  header.writeUInt32LE(declaredSize, 22);
  header.writeUInt16LE(path.length, 26);
  return Buffer.concat([header, Buffer.from(path), compressedContent]);
}

/** Inserts a second entry for the sheet before the central directory. The later entry wins. */
export async function createWorkbookFromXml(rowsXml) {
  const workbook = await createWorkbook({ Sheet1: [['Unit']] });
  const directoryOffset = workbook.indexOf('PK\x01\x02');
  const sheetXml = `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`;
  return Buffer.concat([
    workbook.subarray(0, directoryOffset),
    createZipEntry('xl/worksheets/sheet1.xml', sheetXml),
    workbook.subarray(directoryOffset),
  ]);
}

export const parseBytes = (bytes, options = {}) =>
  parseRoster({ bytes, options, today: '2027-06-15', defaultCountry: 'US' });

export const parseLines = (lines, options) => parseBytes(createCsv(lines), options);

export const listUnits = ({ units }) => units.map((unit) => `${unit.building}/${unit.label}`);

export const listResidents = ({ residents }) =>
  residents.map((row) => `${row.building}/${row.unitLabel}/${row.displayName}`);

export const listSkippedRows = ({ skippedRows }) =>
  skippedRows.map((row) => [row.rowNumber, row.code]);
