import { finished } from 'node:stream/promises';
import readXlsxFile from 'read-excel-file/node';
import { type Entry, Parse } from 'unzipper-esm';
import {
  createContentLimitError,
  createUnreadableError,
  RosterFileError,
} from './roster-file-error';
import { createSheetRow, type Sheet } from './sheet';

const MAX_EXPANDED_BYTES = 100 * 1024 * 1024;

/**
 * read-excel-file inflates into Buffers, which a worker's heap limit does not cover. An archive's
 * declared sizes can be false, so this counts the inflated bytes and discards them.
 */
function assertExpandedSize(archive: Buffer): Promise<unknown> {
  return new Promise((resolve, reject) => {
    let byteCount = 0;
    const entryCompletions: Promise<void>[] = [];
    const parser = Parse().on('error', reject);
    parser.on('entry', (entry: Entry) => {
      entryCompletions.push(finished(entry).catch(reject));
      entry.on('data', (chunk: Buffer) => {
        byteCount += chunk.length;
        if (byteCount > MAX_EXPANDED_BYTES) entry.destroy(createContentLimitError());
      });
    });
    // "finish" means that the input is consumed, while the last entry may still be inflating.
    parser.on('finish', () => Promise.all(entryCompletions).then(resolve));
    parser.end(archive);
  });
}

/** A date cell has no time zone, and read-excel-file returns it as UTC. */
function formatCell(value: unknown): string {
  return value instanceof Date ? (value.toJSON()?.slice(0, 10) ?? '') : String(value ?? '');
}

export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  try {
    await assertExpandedSize(bytes);
    return (await readXlsxFile(bytes)).map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap((cells, index) => createSheetRow(index + 1, cells.map(formatCell)) ?? []),
    }));
  } catch (error) {
    throw error instanceof RosterFileError ? error : createUnreadableError();
  }
}
