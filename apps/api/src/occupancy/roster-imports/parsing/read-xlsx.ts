import { finished } from 'node:stream/promises';
import readXlsxFile from 'read-excel-file/node';
import { type Entry, Parse } from 'unzipper-esm';
import {
  createContentLimitError,
  createUnreadableError,
  RosterFileError,
} from './roster-file-error';
import { createSheetRow, type Sheet, type SheetRow } from './sheet';
import {
  formatNumber,
  getColumnName,
  readNumberFormats,
  type SheetFormats,
  type WorkbookFiles,
} from './xlsx-number-formats';

const MAX_EXPANDED_BYTES = 100 * 1024 * 1024;

/**
 * Call it before read-excel-file, which inflates without a limit into Buffers that a worker's heap
 * limit does not cover. An archive's declared sizes can be false, so this counts the inflated bytes.
 */
function inflateArchive(archive: Buffer): Promise<WorkbookFiles> {
  return new Promise((resolve, reject) => {
    const files: WorkbookFiles = new Map();
    let byteCount = 0;
    const entryCompletions: Promise<void>[] = [];
    const parser = Parse().on('error', reject);
    parser.on('entry', (entry: Entry) => {
      const chunks: Buffer[] = [];
      entry.on('end', () => files.set(entry.path, Buffer.concat(chunks)));
      entryCompletions.push(finished(entry).catch(reject));
      entry.on('data', (chunk: Buffer) => {
        byteCount += chunk.length;
        if (byteCount > MAX_EXPANDED_BYTES) entry.destroy(createContentLimitError());
        else chunks.push(chunk);
      });
    });
    // "finish" means that the input is consumed, while the last entry may still be inflating.
    parser.on('finish', () => Promise.all(entryCompletions).then(() => resolve(files)));
    parser.end(archive);
  });
}

function formatCell(value: unknown, formatCode: string | undefined): string {
  // A date cell has no time zone, and read-excel-file returns it as UTC.
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  if (typeof value === 'number' && formatCode) return formatNumber(value, formatCode);
  return String(value ?? '');
}

function formatRows(data: unknown[][], formats: SheetFormats | undefined): SheetRow[] {
  return data.flatMap((values, rowIndex) => {
    const rowNumber = rowIndex + 1;
    const cells = values.map((value, columnIndex) =>
      formatCell(value, formats?.get(`${getColumnName(columnIndex)}${rowNumber}`)),
    );
    return createSheetRow(rowNumber, cells) ?? [];
  });
}

export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  try {
    const formatsBySheetName = readNumberFormats(await inflateArchive(bytes));
    return (await readXlsxFile(bytes)).map(({ sheet, data }) => ({
      name: sheet,
      rows: formatRows(data, formatsBySheetName.get(sheet)),
    }));
  } catch (error) {
    throw error instanceof RosterFileError ? error : createUnreadableError();
  }
}
