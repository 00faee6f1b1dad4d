import { setImmediate } from 'node:timers/promises';
import type { Page, PageQuery } from '@foyer/contracts/common';
import { toWallClock } from '@foyer/contracts/wall-clock';
import { format } from 'date-fns/format';
import type { FastifyReply } from 'fastify';
import { sendStream, setAttachment } from '../http/send-stream';

const LINE_BREAK = '\r\n';
const BYTE_ORDER_MARK = '\ufeff';

/** Mapping or formatting a batch blocks the event loop, so a larger one would delay unlocks. */
const BATCH_SIZE = 500;

/** Text that a spreadsheet would evaluate or convert, even in quotes. */
const CONVERTIBLE_TEXT_PATTERNS = [
  // Formulas, numbers, times and numeric dates: =A1, 007, 1E3, 4 A, 3-12.
  /^\P{L}/u,
  /^(true|false)$/i,
  /^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\W*\d/i,
];

export interface CsvExport {
  fileName: string;
  chunks: AsyncGenerator<string>;
}

function escapeQuotes(cell: string): string {
  return cell.includes('"') ? cell.replaceAll('"', '""') : cell;
}

/** Quotes every cell. Papa Parse's writer does the same, in more than twice the time. */
function formatCsvLines(rows: string[][]): string {
  return rows.map((cells) => `"${cells.map(escapeQuotes).join('","')}"${LINE_BREAK}`).join('');
}

export function escapeUserText(text: string | null): string {
  if (!text) return '';
  return CONVERTIBLE_TEXT_PATTERNS.some((pattern) => pattern.test(text)) ? `'${text}` : text;
}

export function formatCsvFileName(prefix: string, now: Date, timeZone: string): string {
  return `${prefix}-${format(toWallClock(now, timeZone), 'yyyy-MM-dd')}.csv`;
}

/**
 * One query per page, so that a slow download holds no connection and at most two pages. PostgreSQL
 * reads the next page while the current one is formatted.
 */
export async function* generateCsvChunks<Item>(
  columnNames: string[],
  loadPage: (query: PageQuery) => Promise<Page<Item>>,
  toRow: (item: Item) => string[],
): AsyncGenerator<string> {
  let page: Page<Item> | null = await loadPage({ limit: BATCH_SIZE });
  // Excel decodes a file as UTF-8 only if it starts with a byte order mark.
  yield `${BYTE_ORDER_MARK}${formatCsvLines([columnNames])}`;
  while (page) {
    const { items, nextCursor }: Page<Item> = page;
    const nextPage: Promise<Page<Item>> | null = nextCursor
      ? loadPage({ cursor: nextCursor, limit: BATCH_SIZE })
      : null;
    // Until it is awaited below, a failure must not count as an unhandled rejection.
    nextPage?.catch(() => undefined);
    for (let index = 0; index < items.length; index += BATCH_SIZE) {
      await setImmediate();
      yield formatCsvLines(items.slice(index, index + BATCH_SIZE).map(toRow));
    }
    page = await nextPage;
  }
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
