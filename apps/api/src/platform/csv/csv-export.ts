import { pipeline } from 'node:stream/promises';
import type { Page, PageQuery } from '@foyer/contracts/common';
import { toWallClock } from '@foyer/contracts/wall-clock';
import { format } from 'date-fns/format';
import type { Response } from 'express';
import Papa from 'papaparse';
import { ignoreClientDisconnect } from '../http/client-disconnect';

const LINE_BREAK = '\r\n';

/** Formatting a batch blocks the event loop, so a larger one would delay unlocks. */
const EXPORT_BATCH_SIZE = 500;

/** Text that a spreadsheet would evaluate or convert, even in quotes. */
const CONVERTIBLE_TEXT_PATTERNS = [
  // Formulas, numbers, times and numeric dates: =A1, 007, 1E3, 4 A, 3-12.
  /^\P{L}/u,
  /^(true|false)$/i,
  /^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\W*\d/i,
];

export interface CsvExport {
  fileName: string;
  chunks: AsyncIterable<string>;
}

function formatCsvLines(rows: string[][]): string {
  return Papa.unparse(rows, { quotes: true, newline: LINE_BREAK }) + LINE_BREAK;
}

export function escapeUserText(text: string | null): string {
  if (!text) return '';
  return CONVERTIBLE_TEXT_PATTERNS.some((pattern) => pattern.test(text)) ? `'${text}` : text;
}

export function formatCsvFileName(prefix: string, now: Date, timeZone: string): string {
  return `${prefix}-${format(toWallClock(now, timeZone), 'yyyy-MM-dd')}.csv`;
}

/** One query per batch, so that a slow download holds no connection and only one batch. */
export async function* generateCsvChunks<Item>(
  columnNames: string[],
  loadPage: (query: PageQuery) => Promise<Page<Item>>,
  toRow: (item: Item) => string[],
): AsyncGenerator<string> {
  // Excel decodes a file as UTF-8 only if it starts with a byte order mark.
  yield `${Papa.BYTE_ORDER_MARK}${formatCsvLines([columnNames])}`;
  let cursor: string | undefined;
  do {
    const page = await loadPage({ cursor, limit: EXPORT_BATCH_SIZE });
    if (page.items.length > 0) yield formatCsvLines(page.items.map(toRow));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export async function sendCsvExport(response: Response, csvExport: CsvExport): Promise<void> {
  response.attachment(csvExport.fileName);
  await pipeline(csvExport.chunks, response).catch(ignoreClientDisconnect);
}
