import { setImmediate } from 'node:timers/promises';
import type { Page, PageQuery } from '@foyer/contracts/common';
import { toWallClock } from '@foyer/contracts/wall-clock';
import { format } from 'date-fns/format';
import type { FastifyReply } from 'fastify';
import { sendStream, setAttachment } from '../http/send-stream';

const BYTE_ORDER_MARK = '\ufeff';

/** Mapping or formatting a batch blocks the event loop, so a larger one would delay unlocks. */
const BATCH_SIZE = 500;

/** Formulas, numbers, times and numeric dates: =A1, 007, 1E3, 4 A, 3-12. */
const NON_LETTER_START_PATTERN = /^\P{L}/u;
const BOOLEAN_OR_DATE_PATTERN =
  /^(true$|false$|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\W*\d)/i;

export interface CsvExport {
  fileName: string;
  chunks: AsyncGenerator<string>;
}

function escapeQuotes(cell: string): string {
  return cell.includes('"') ? cell.replaceAll('"', '""') : cell;
}

/** Quotes every cell. Papa Parse's writer does the same, in more than twice the time. */
function formatCsvLine(cells: string[]): string {
  let line = '';
  for (const cell of cells) line += `${line ? '","' : '"'}${escapeQuotes(cell)}`;
  return `${line}"\r\n`;
}

/** Marks text that a spreadsheet would evaluate or convert, even in quotes. */
export function escapeUserText(text: string | null): string {
  if (!text) return '';
  const isConvertible = NON_LETTER_START_PATTERN.test(text) || BOOLEAN_OR_DATE_PATTERN.test(text);
  return isConvertible ? `'${text}` : text;
}

export function formatCsvFileName(prefix: string, now: Date, timeZone: string): string {
  return `${prefix}-${format(toWallClock(now, timeZone), 'yyyy-MM-dd')}.csv`;
}

/** One query per page, so that a slow download holds no connection. */
export async function* generatePages<Item>(
  loadPage: (query: PageQuery) => Promise<Page<Item>>,
): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const page = await loadPage({ cursor, limit: BATCH_SIZE });
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** The first chunk is not yielded before the first rows are loaded. */
export async function* generateCsvChunks<Item>(
  columnNames: string[],
  pages: AsyncIterable<Iterable<Item>> | Item[][],
  toRow: (item: Item) => string[],
): AsyncGenerator<string> {
  // Excel decodes a file as UTF-8 only if it starts with a byte order mark.
  let chunk = BYTE_ORDER_MARK + formatCsvLine(columnNames);
  let rowCount = 0;
  for await (const items of pages) {
    for (const item of items) {
      chunk += formatCsvLine(toRow(item));
      rowCount += 1;
      if (rowCount % BATCH_SIZE > 0) continue;
      yield chunk;
      chunk = '';
      await setImmediate();
    }
  }
  if (chunk) yield chunk;
}

export async function sendCsvExport(
  reply: FastifyReply,
  { fileName, chunks }: CsvExport,
): Promise<void> {
  // Read before any header is set, so that a failed first query gets an ordinary error response.
  const { value: firstChunk } = await chunks.next();
  setAttachment(reply, fileName, 'text/csv; charset=utf-8');
  await sendStream(reply, async function* () {
    yield firstChunk;
    yield* chunks;
  });
}
